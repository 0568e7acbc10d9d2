import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ExtractionError } from '@/domain/extractionError';
import type { SourceFile } from '@/domain/source';
import type { PipelineServices } from '@/features/extract/pipeline/types';
import type { TextRecognizer } from '@/services/textRecognizer';
import { startEngineProcess, type EngineProcess } from './engineProcess';
import { createNodeImageConverter } from './imageConverter';
import { createNodeFileSystem } from './nodeFileSystem';

export type NodePipelineServices = PipelineServices & { engineTransport: EngineProcess };

/** The real engine, the files in `rootDirectory` and no network. The caller stops `engineTransport`. */
export function startPipelineServices(
  rootDirectory: string,
  textRecognizer: TextRecognizer,
  enginePath?: string,
): NodePipelineServices {
  return {
    createId: randomUUID,
    engineTransport: startEngineProcess(enginePath),
    fileSystem: createNodeFileSystem(rootDirectory),
    imageConverter: createNodeImageConverter(),
    textRecognizer,
    webFetcher: { fetchPage: () => Promise.reject(new ExtractionError('OFFLINE')) },
  };
}

export function toSourceFile(path: string): SourceFile {
  return { uri: pathToFileURL(path).href, name: basename(path), byteCount: null };
}
