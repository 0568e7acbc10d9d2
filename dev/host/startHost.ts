import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import { FILES_ROUTE, resolveFileUrl } from './fileUrls';
import { createProcedures, type HostServices } from './procedures';

const CALL_ROUTE = '/call/';
const PATH_FIELD_PATTERN = /path$/i;

interface HostOptions {
  /** The only directory that requests can touch. */
  rootDirectory: string;
  /** The only origin that gets an answer. */
  previewOrigin: string;
  services: HostServices;
}

/** Serves the engine, OCR and files to the preview on 127.0.0.1. */
export async function startHost(options: HostOptions): Promise<{ url: string; stop(): void }> {
  const { rootDirectory, previewOrigin, services } = options;
  const { engineTransport, fileSystem } = services;
  const resolveUrl = (url: string): string => resolveFileUrl(rootDirectory, url);
  const procedures = createProcedures(services, resolveUrl);

  function isFromPreview({ headers }: IncomingMessage): boolean {
    // An image request has no Origin header.
    return headers.origin
      ? headers.origin === previewOrigin
      : !!headers.referer?.startsWith(`${previewOrigin}/`);
  }

  async function runEngineJob(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { jobId, requestJson } = (await json(request)) as { jobId: string; requestJson: string };
    const engineRequest: unknown = JSON.parse(requestJson, (key, value) =>
      PATH_FIELD_PATTERN.test(key) && value !== null ? engineTransport.getPath(resolveUrl(value)) : value,
    );
    const responseJson = await engineTransport.runJob(jobId, JSON.stringify(engineRequest), (eventJson) =>
      response.write(`${JSON.stringify({ eventJson })}\n`),
    );
    response.end(`${JSON.stringify({ responseJson })}\n`);
  }

  async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url = '' } = request;
    const procedure = url.startsWith(CALL_ROUTE) ? procedures.get(url.slice(CALL_ROUTE.length)) : undefined;
    if (procedure) {
      response.end(JSON.stringify((await procedure(...((await json(request)) as never[]))) ?? null));
    } else if (url === '/engine') {
      await runEngineJob(request, response);
    } else if (url.startsWith(FILES_ROUTE) && method === 'POST') {
      await fileSystem.write(resolveUrl(url), await buffer(request));
      response.end();
    } else {
      response.end(await fileSystem.readBytes(resolveUrl(url)));
    }
  }

  const server = createServer((request, response) => {
    if (!isFromPreview(request)) return void response.writeHead(403).end();
    response.setHeader('Access-Control-Allow-Origin', previewOrigin);
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    response.setHeader('Cache-Control', 'no-store');
    if (request.method === 'OPTIONS') return void response.end();
    routeRequest(request, response).catch(() => {
      response.statusCode = 400;
      response.end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
