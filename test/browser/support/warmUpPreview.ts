import type { FullConfig } from '@playwright/test';

/** Has Metro build the bundle once, so that the first test does not spend its timeout on it. */
export default async function warmUpPreview(config: FullConfig) {
  const { baseURL } = config.projects[0]!.use;
  const html = await (await fetch(baseURL!)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1]!.replaceAll('&amp;', '&');
  await (await fetch(new URL(bundlePath, baseURL))).arrayBuffer();
}
