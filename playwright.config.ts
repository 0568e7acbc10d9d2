import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

// Setting the port lets the tests use a preview that is already running there.
const runningPreviewPort = process.env.PLAINLEAF_PREVIEW_PORT;
const port = runningPreviewPort ?? '8197';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'test',
  testMatch: ['acceptance/*.test.ts', 'browser/*.test.ts'],
  globalSetup: './test/browser/support/warmUpPreview.ts',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: {
    command: 'npm run dev',
    url: `http://localhost:${port}/status`,
    env: { PLAINLEAF_PREVIEW_PORT: port, BROWSER: 'none' },
    reuseExistingServer: runningPreviewPort !== undefined,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    // The first run compiles the engine.
    timeout: 1_800_000,
  },
});
