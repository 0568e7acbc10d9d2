import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '@/design/tokens';
import { en } from '@/i18n/en';
import { ALL_SCENES } from '../scenes/allScenes';
import { SETTLE_MS, type Capture } from '../scenes/scene';
import { expect, test } from './support/previewApp';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab', 'textbox', 'combobox'] as const;

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

async function findSmallControls(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
  return controls.evaluateAll(
    (elements: HTMLElement[], minSide) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSide)
        .map(
          (element) =>
            `${element.ariaLabel ?? element.innerText}: ${element.offsetWidth} × ${element.offsetHeight}`,
        ),
    sizes.touchTarget,
  );
}

// Controls are smallest on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

for (const [title, runScene] of ALL_SCENES) {
  test(`each state meets WCAG AA and has 44-point targets: ${title}`, async ({ app, page }) => {
    const capture: Capture = async (stateName, waitUntilReady) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await waitUntilReady?.();
        expect.soft(await findViolations(page), `${stateName} in ${colorScheme}`).toEqual([]);
      }
      expect.soft(await findSmallControls(page), `targets of ${stateName}`).toEqual([]);
    };
    await runScene({ app, page, messages: en, capture });
  });
}
