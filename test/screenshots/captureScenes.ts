import { join } from 'node:path';
import { CATALOGS } from '@/i18n/catalogs';
import { test } from '../browser/support/previewApp';
import { ALL_SCENES } from '../scenes/allScenes';
import { SETTLE_MS, type Capture } from '../scenes/scene';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SMALL_PHONE = { width: 320, height: 568 };
const STANDARD_PHONE = { width: 390, height: 844 };

/** A scene continues in the last variant. */
const VARIANTS = [
  { name: 'dark-390', viewport: STANDARD_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'dark-320', viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'light-320', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'large-320', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1.5 },
  { name: 'large-390', viewport: STANDARD_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'light-390', viewport: STANDARD_PHONE, colorScheme: 'light', fontScale: 1 },
] as const;

// The preview's `fontScale` control needs device mode.
test.use({ isMobile: true });

for (const [title, runScene] of ALL_SCENES) {
  test(title, async ({ app, page }, { project }) => {
    const capture: Capture = async (stateName, waitUntilReady) => {
      for (const { name, viewport, colorScheme, fontScale } of VARIANTS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await app.setControls({ fontScale });
        await page.waitForTimeout(SETTLE_MS);
        await waitUntilReady?.();
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, `${project.name}-${name}`, `${stateName}.png`),
        });
      }
    };
    await runScene({ app, page, messages: CATALOGS[project.name]!, capture });
  });
}
