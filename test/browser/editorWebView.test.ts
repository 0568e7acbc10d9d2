// Loads the page that a phone's WebView loads, with a stand-in for the native end of Expo's bridge.

import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test, type Page } from '@playwright/test';
import { NAVIGATION_GUARD_SCRIPT, PAGE_SETUP_SCRIPT } from '@/features/editor/webViewPolicy';
import { en } from '@/i18n/en';

const SURFACE_FILE = pathToFileURL(resolve(__dirname, '../../src/features/editor/surface/EditorSurface.tsx'));
const MARKDOWN = 'A paragraph of the lease.\n\n'.repeat(1000);

/** Returns the list that collects the page's calls to the app. */
async function openSurface(page: Page, mode: string) {
  const calls: { actionId: string; args: unknown[] }[] = [];
  await page.exposeFunction('postToApp', async (json: string) => {
    const { type, data } = JSON.parse(json);
    if (type !== '$$native_action') return;
    calls.push(data);
    if (data.actionId !== 'loadMarkdown') return;
    const detail = { type: '$$native_action_result', data: { ...data, result: MARKDOWN } };
    await page.evaluate((detail) => dispatchEvent(new CustomEvent('$$dom_event', { detail })), detail);
  });
  const initialProps = {
    names: ['loadMarkdown', 'onChanges', 'onStateChange'],
    props: { mode, query: '', colors: {}, fontScale: 1.5, labels: en.editor.surface },
  };
  const injectedJson = JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps });
  await page.addInitScript(
    `window.ReactNativeWebView = { injectedObjectJson: () => ${JSON.stringify(injectedJson)}, postMessage: (json) => postToApp(json) }`,
  );
  await page.goto(`/_expo/@dom/EditorSurface.tsx?file=${SURFACE_FILE}`);
  await page.evaluate(PAGE_SETUP_SCRIPT);
  await page.getByRole('textbox').waitFor();
  return calls;
}

for (const mode of ['markdown', 'rich']) {
  test(`a keystroke in ${mode} mode sends only its change over the bridge`, async ({ page }) => {
    const calls = await openSurface(page, mode);
    await page.getByRole('textbox').focus();
    await page.keyboard.type('Z');
    await expect
      .poll(() => calls.filter((call) => call.actionId === 'onChanges').map((call) => call.args))
      .toEqual([[[[0, 'Z'], MARKDOWN.length]]]);
  });

  test(`the surface reports focus and blur in ${mode} mode`, async ({ page }) => {
    const calls = await openSurface(page, mode);
    const getLastState = () => calls.filter((call) => call.actionId === 'onStateChange').at(-1)?.args[0];
    await page.getByRole('textbox').focus();
    await expect.poll(getLastState).toMatchObject({ hasFocus: true });
    await page.getByRole('textbox').blur();
    await expect.poll(getLastState).toMatchObject({ hasFocus: false });
  });
}

test('the surface fills the WebView', async ({ page }) => {
  await openSurface(page, 'rich');
  expect(await page.locator('.editor-surface').boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
});

test('the surface follows the system text size', async ({ page }) => {
  await openSurface(page, 'rich');
  await expect(page.getByRole('textbox')).toHaveCSS('font-size', '24px');
});

test('the content security policy blocks requests', async ({ page }) => {
  await openSurface(page, 'markdown');
  expect(
    await page.evaluate(() =>
      fetch('/status').then(
        () => 'loaded',
        () => 'blocked',
      ),
    ),
  ).toBe('blocked');
});

test('the navigation guard cancels navigation away from the page', async ({ page }) => {
  await openSurface(page, 'markdown');
  await page.evaluate(NAVIGATION_GUARD_SCRIPT);
  const errorName = await page.evaluate(
    "navigation.navigate('/status').committed.catch((error) => error.name)",
  );
  expect(errorName).toBe('AbortError');
});
