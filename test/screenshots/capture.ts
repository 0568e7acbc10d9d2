import { join } from 'node:path';
import type { Messages } from '@/i18n';
import { CATALOGS } from '@/i18n/catalogs';
import { test as appTest } from '../browser/support/previewApp';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
/** Longer than every transition. */
const SETTLE_MS = 450;

/** Saves the current state at both widths, in light and dark. `waitUntilReady` runs before each picture. */
type Capture = (name: string, waitUntilReady?: () => Promise<unknown>) => Promise<void>;

export const test = appTest.extend<{ messages: Messages; capture: Capture }>({
  messages: async ({ locale }, provide) => provide(CATALOGS[locale!.slice(0, 2)]!),
  capture: async ({ page }, provide, { project }) =>
    provide(async (name, waitUntilReady) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_MS);
          await waitUntilReady?.();
          const directory = join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}-${viewport.width}`);
          await page.screenshot({ path: join(directory, `${name}.png`) });
        }
      }
    }),
});
