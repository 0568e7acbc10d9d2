import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const PROJECT_DIRECTORY = join(__dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScenes.ts',
  globalSetup: '../browser/support/warmUpPreview.ts',
  outputDir: join(PROJECT_DIRECTORY, '.cache/playwright'),
  webServer: { ...baseConfig.webServer, command: 'npm run dev', cwd: PROJECT_DIRECTORY },
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'de', use: { locale: 'de-DE' } },
  ],
});
