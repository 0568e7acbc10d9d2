import type { Locator } from '@playwright/test';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/design/doubleTap';
import type { PreviewApp } from './previewApp';

const TAP_INTERVAL_MS = 120;

/** Taps the position of `control` repeatedly, whatever appears there. The events' timestamps ignore CPU load. */
export async function tapRapidly(control: Locator, tapCount = 3) {
  const page = control.page();
  await control.click({ trial: true });
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  const { x, y, width, height } = (await control.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (let index = 0; index < tapCount; index++) {
    const timestamp = (startMs + index * TAP_INTERVAL_MS) / 1000;
    const event = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, timestamp } as const;
    await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
    await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
}

/** Taps `control`, and again once the next screen covers it, as a busy phone delivers a queued tap. */
export async function tapAgainWhenCovered(control: Locator) {
  const page = control.page();
  const element = (await control.elementHandle())!;
  const url = page.url();
  await control.click();
  await page.waitForURL((newUrl) => newUrl.href !== url);
  await element.dispatchEvent('click');
}

/** Returns the list that collects the names of the files that the app hands to the system. */
export function collectDownloads(app: PreviewApp) {
  const fileNames: string[] = [];
  app.page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  return fileNames;
}
