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

/** `capture(name)` saves the current state at both widths, in light and dark. */
export const test = appTest.extend<{ messages: Messages; capture: (name: string) => Promise<void> }>({
  messages: async ({ locale }, provide) => provide(CATALOGS[locale!.slice(0, 2)]!),
  capture: async ({ page }, provide, { project }) =>
    provide(async (name) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_MS);
          const directory = join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}-${viewport.width}`);
          await page.screenshot({ path: join(directory, `${name}.png`) });
        }
      }
    }),
});
