/** @jest-environment node */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import type { HostServices } from './procedures';
import { startHost } from './startHost';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const runJob = jest.fn();
let testDirectory: string;
let host: Awaited<ReturnType<typeof startHost>>;

beforeEach(async () => {
  testDirectory = mkdtempSync(join(tmpdir(), 'plainleaf-host-'));
  writeFileSync(join(testDirectory, 'outside.txt'), 'outside');
  const rootDirectory = join(testDirectory, 'root');
  const services = { fileSystem: createNodeFileSystem(rootDirectory), engineTransport: { runJob } };
  host = await startHost({
    rootDirectory,
    previewOrigin: PREVIEW_ORIGIN,
    services: services as unknown as HostServices,
  });
});

afterEach(() => {
  host.stop();
  rmSync(testDirectory, { recursive: true });
});

function getStatus(path: string, { origin = PREVIEW_ORIGIN, body }: { origin?: string; body?: string } = {}) {
  return new Promise((resolve) => {
    const options = { path, method: body === undefined ? 'GET' : 'POST', headers: { origin } };
    request(host.url, options, (response) => resolve(response.resume().statusCode)).end(body);
  });
}

test('stores a file for the preview', async () => {
  expect(await getStatus('/files/profile/a.txt', { body: 'text' })).toBe(200);
});

test('refuses another origin', async () => {
  expect(await getStatus('/files/profile/a.txt', { origin: 'http://localhost:9999', body: 'text' })).toBe(
    403,
  );
});

test('refuses a file outside its directory', async () => {
  expect(await getStatus('/files/..%2Foutside.txt')).toBe(400);
});

test('does not pass the engine a path outside its directory', async () => {
  const requestJson = JSON.stringify({ type: 'extractPdf', path: join(testDirectory, 'outside.txt') });
  await getStatus('/engine', { body: JSON.stringify({ jobId: 'job', requestJson }) });
  expect(runJob).not.toHaveBeenCalled();
});
