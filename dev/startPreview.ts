// Builds the engine, starts the loopback host and serves the browser preview until it is stopped.

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { startHost } from './host/startHost';
import { startPipelineServices } from './node/pipelineServices';
import { createTesseractRecognizer } from './node/tesseractRecognizer';
import { getPreviewDirectory } from './previewDirectory';

const PROJECT_DIRECTORY = join(__dirname, '..');
const PORT = process.env.PLAINLEAF_PREVIEW_PORT ?? '8081';

function buildEngine(): void {
  const { status, error } = spawnSync('cargo', ['build', '--release', '--package', 'engine-cli'], {
    cwd: join(PROJECT_DIRECTORY, 'engine'),
    stdio: 'inherit',
  });
  if (error) console.error('Cannot run cargo. Install Rust as the README describes.');
  if (status !== 0) process.exit(1);
}

async function runPreview(): Promise<void> {
  if (!process.env.PLAINLEAF_ENGINE) buildEngine();

  const rootDirectory = getPreviewDirectory(PORT);
  mkdirSync(rootDirectory, { recursive: true, mode: 0o700 });
  const textRecognizer = createTesseractRecognizer();
  const services = startPipelineServices(rootDirectory, textRecognizer);
  const host = await startHost({ rootDirectory, previewOrigin: `http://localhost:${PORT}`, services });

  const expoArguments = ['start', 'dev/preview', '--web', '--port', PORT];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_HOST_URL: host.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  const [exitCode] = await once(expo, 'exit');
  host.stop();
  services.engineTransport.stop();
  await textRecognizer.stop();
  process.exit(exitCode ?? 0);
}

void runPreview();
