/** @jest-environment node */
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createWebFetcher, FETCH_TIMEOUT_MS, MAX_PAGE_BYTES } from './createWebFetcher';

// The React Native build of axios has only the XMLHttpRequest adapter, which Node lacks.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const HTML_HEADERS = { 'Content-Type': 'text/html; charset=windows-1252' };
let server: Server;

async function serve(listener: RequestListener) {
  server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

function fetchPage(url: string, { isOnline = true, signal = new AbortController().signal } = {}) {
  return createWebFetcher(async () => isOnline).fetchPage(url, signal);
}

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test('returns the undecoded bytes with their content type', async () => {
  const url = await serve((_, response) =>
    response.writeHead(200, HTML_HEADERS).end(Buffer.from([0x4b, 0xe4])),
  );
  const { bytes, contentType } = await fetchPage(url);
  expect([[...bytes], contentType]).toEqual([[0x4b, 0xe4], HTML_HEADERS['Content-Type']]);
});

test('makes one GET and loads nothing that the page refers to', async () => {
  const requests: string[] = [];
  const url = await serve((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    response.writeHead(200, HTML_HEADERS).end('<img src="/photo.jpg">');
  });
  await fetchPage(url);
  expect(requests).toEqual(['GET /']);
});

test('an error status is HTTP_ERROR', async () => {
  const url = await serve((_, response) => response.writeHead(404, HTML_HEADERS).end('Not found'));
  await expect(fetchPage(url)).rejects.toMatchObject({ code: 'HTTP_ERROR' });
});

test('another content type is NOT_HTML', async () => {
  const url = await serve((_, response) =>
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end('%PDF'),
  );
  await expect(fetchPage(url)).rejects.toMatchObject({ code: 'NOT_HTML' });
});

test('a page over the size cap is PAGE_TOO_LARGE before it ends', async () => {
  const url = await serve((_, response) =>
    response.writeHead(200, HTML_HEADERS).write(Buffer.alloc(MAX_PAGE_BYTES + 1)),
  );
  await expect(fetchPage(url)).rejects.toMatchObject({ code: 'PAGE_TOO_LARGE' });
});

test('a dropped connection is UNREACHABLE while the phone is online', async () => {
  const url = await serve((request) => request.socket.destroy());
  await expect(fetchPage(url)).rejects.toMatchObject({ code: 'UNREACHABLE' });
});

test('a dropped connection is OFFLINE while the phone is offline', async () => {
  const url = await serve((request) => request.socket.destroy());
  await expect(fetchPage(url, { isOnline: false })).rejects.toMatchObject({ code: 'OFFLINE' });
});

test('a page that has started but not ended after 15 seconds is TIMEOUT', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const url = await serve((_, response) => {
    response.writeHead(200, HTML_HEADERS).write('<p>', () => jest.advanceTimersByTime(FETCH_TIMEOUT_MS));
  });
  await expect(fetchPage(url)).rejects.toMatchObject({ code: 'TIMEOUT' });
});

test('an aborted fetch is CANCELLED', async () => {
  const controller = new AbortController();
  const url = await serve(() => controller.abort());
  await expect(fetchPage(url, { signal: controller.signal })).rejects.toMatchObject({ code: 'CANCELLED' });
});
