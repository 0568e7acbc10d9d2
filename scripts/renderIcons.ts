/** Renders the PNG files in assets/icons from mark.svg. Usage: tsx scripts/renderIcons.ts */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const DIRECTORY = 'assets/icons';
const SIDE_PIXELS = 1024;
const INDIGO_GRADIENT = 'linear-gradient(#5570F5, #3A54DE)';

/** `scale` keeps the mark inside the circle that Android's launchers and splash screen cut out. */
const ICON_STYLES = {
  icon: `body { background: ${INDIGO_GRADIENT} }`,
  'icon-dark': '.page { fill: #8FA2FF } .leaf { fill: #E4E9FF }',
  'adaptive-foreground': 'svg { scale: 0.68 }',
  'adaptive-monochrome': 'svg { scale: 0.68 } .leaf { fill: #FFF }',
  splash: `svg { background: ${INDIGO_GRADIENT}; border-radius: 23%; scale: 0.72 }`,
};

async function renderIcons(): Promise<void> {
  const mark = readFileSync(`${DIRECTORY}/mark.svg`, 'utf8');
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: SIDE_PIXELS, height: SIDE_PIXELS } });
  for (const [name, style] of Object.entries(ICON_STYLES)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${mark}`);
    await page.screenshot({ path: `${DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
