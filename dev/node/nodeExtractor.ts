import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_SETTINGS } from '@/domain/model';
import { runPipeline } from '@/features/extract/pipeline/runPipeline';
import type { PipelineOptions, PipelineResult } from '@/features/extract/pipeline/types';
import { startPipelineServices, toSourceFile } from './pipelineServices';
import { createTesseractRecognizer } from './tesseractRecognizer';

export interface NodeExtractor {
  /** Rejects with an `ExtractionError`. The result's `originalUris` no longer exist. */
  extractFile(
    path: string,
    options?: Partial<Omit<PipelineOptions, 'workDirectory'>>,
  ): Promise<PipelineResult>;
  getEngineProcessId(): number | undefined;
  stop(): Promise<void>;
}

/** Runs the app's pipeline on local files, with the engine and the dev OCR. */
export function startNodeExtractor(
  enginePath?: string,
  textRecognizer = createTesseractRecognizer(),
): NodeExtractor {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'plainleaf-extract-'));
  const services = startPipelineServices(rootDirectory, textRecognizer, enginePath);
  const { engineTransport, fileSystem } = services;

  return {
    async extractFile(path, options) {
      const workDirectory = `${fileSystem.cacheDirectory}${randomUUID()}/`;
      await fileSystem.makeDirectory(workDirectory);
      return runPipeline({ kind: 'file', file: toSourceFile(path) }, services, {
        workDirectory,
        ocrDpi: DEFAULT_SETTINGS.ocrDpi,
        ocrLanguage: DEFAULT_SETTINGS.ocrLanguage,
        signal: new AbortController().signal,
        onProgress() {},
        ...options,
      }).finally(() => fileSystem.remove(workDirectory));
    },
    getEngineProcessId: engineTransport.getProcessId,
    async stop() {
      engineTransport.stop();
      await textRecognizer.stop();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
