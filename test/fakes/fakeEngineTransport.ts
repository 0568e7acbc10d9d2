import type { ExtractionErrorCode } from '@/domain/extractionError';
import type { EngineTransport } from '@/services/engineTransport';
import type { FileSystem } from '@/services/fileSystem';
import type { DocumentResult, EngineRequest, SourceFormat } from '@/services/generated/engineProtocol';

/** A page's Markdown, or null for a scanned page. */
type FakePage = string | null;

export interface FakeEngineTransport extends EngineTransport {
  /** What every file is taken to be, and to hold. */
  format: SourceFormat;
  pages: FakePage[];
  /** Makes requests of the given types fail. */
  errorCodes: Partial<Record<EngineRequest['type'], ExtractionErrorCode>>;
  hasUnreadableImage: boolean;
  requests: EngineRequest[];
  damagedPageIndexes: number[];
  /** The open OCR sessions, with each page's recognized text. */
  sessions: Map<string, string[]>;
}

function buildDocument(pages: FakePage[], recognizedTexts: string[] = []): DocumentResult {
  const outputs = pages.map((page, index) => {
    const text = page ?? recognizedTexts[index] ?? '';
    const charCount = text.replace(/\s/g, '').length;
    return { method: page === null ? 'ocr' : 'text', charCount, text, markdown: text, tables: [] };
  }) satisfies DocumentResult['pages'];
  const markdown = outputs.flatMap(({ text }) => (text ? [`${text}\n`] : [])).join('\n');
  return { title: null, markdown, pages: outputs, damagedPageIndexes: [] };
}

/** An engine that returns canned pages, and writes a placeholder to `fileSystem` for each page it renders. */
export function createFakeEngineTransport(fileSystem: Pick<FileSystem, 'write'>): FakeEngineTransport {
  async function handleRequest(request: EngineRequest, onEvent: (json: string) => void): Promise<unknown> {
    switch (request.type) {
      case 'detectFormat':
        return engine.format;
      case 'extractPdf': {
        if (request.ocr?.forcesOcr) engine.pages = engine.pages.map(() => null);
        if (request.ocr && engine.pages.includes(null)) engine.sessions.set(request.ocr.sessionId, []);
        const document = buildDocument(engine.pages);
        for (const [pageIndex, { method }] of document.pages.entries()) {
          onEvent(JSON.stringify({ pageIndex, pageCount: engine.pages.length, method }));
        }
        return { ...document, damagedPageIndexes: engine.damagedPageIndexes };
      }
      case 'extractOffice':
      case 'extractHtml':
        return buildDocument(engine.pages);
      case 'renderPdfPage':
        await fileSystem.write(request.outputPath, 'rendered page');
        return { width: 1275, height: 1650, dpi: 150, hasUnreadableImage: engine.hasUnreadableImage };
      case 'detectPageCorners':
        return null;
      case 'rectifyPage':
        await fileSystem.write(request.outputPath, 'rectified page');
        return null;
      case 'startImageSession':
        engine.pages = Array<FakePage>(request.pageCount).fill(null);
        engine.sessions.set(request.sessionId, []);
        return null;
      case 'addRecognizedPage': {
        const words = request.lines.flatMap((line) => line.words);
        engine.sessions.get(request.sessionId)![request.pageIndex] = words.map(({ text }) => text).join(' ');
        return { confidence: words[0]?.confidence ?? null, doubtfulWords: [] };
      }
      case 'finishSession':
      case 'discardSession': {
        const recognizedTexts = engine.sessions.get(request.sessionId);
        engine.sessions.delete(request.sessionId);
        return request.type === 'finishSession' ? buildDocument(engine.pages, recognizedTexts) : null;
      }
    }
  }

  const engine: FakeEngineTransport = {
    format: 'pdf',
    pages: ['## Scope of Work'],
    errorCodes: {},
    hasUnreadableImage: false,
    damagedPageIndexes: [],
    requests: [],
    sessions: new Map(),
    async runJob(_jobId, requestJson, onEvent) {
      const request = JSON.parse(requestJson) as EngineRequest;
      engine.requests.push(request);
      const errorCode = engine.errorCodes[request.type];
      return JSON.stringify(errorCode ? { errorCode } : { result: await handleRequest(request, onEvent) });
    },
    cancelJob() {},
    getPath: (uri) => uri,
  };
  return engine;
}
