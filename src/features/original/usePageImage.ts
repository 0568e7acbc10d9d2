import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorCode } from '@/domain/extractionError';
import { createDocumentEngine } from '@/services/documentEngine';
import { useServices } from '@/services/services';
import { getCacheDirectory } from '@/storage/cacheDirectories';
import type { Original } from '@/storage/originalStore';

/** About 200 DPI for A4, which keeps small print legible at the largest zoom. */
const PAGE_WIDTH_PIXELS = 1700;

export interface PageSource {
  original: Original;
  /** Held in memory only. */
  password: string | undefined;
  onBadPassword(): void;
}

type PageImage = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; uri: string };

/** Returns the image of one page. A PDF page is rendered on mount and its file is removed on unmount. */
export function usePageImage(
  { original, password, onBadPassword }: PageSource,
  pageIndex: number,
): PageImage {
  const { createId, engineTransport, fileSystem } = useServices();
  const [renderedImage, setRenderedImage] = useState<PageImage>({ status: 'loading' });
  const reportBadPassword = useEffectEvent(onBadPassword);

  useEffect(() => {
    if (original.kind !== 'pdf') return;
    const controller = new AbortController();
    const { signal } = controller;
    const directory = getCacheDirectory(fileSystem, 'pages');
    const targetUri = `${directory}${createId()}.jpg`;
    const options = { password, pageIndex, size: { widthPixels: PAGE_WIDTH_PIXELS }, targetUri, signal };

    const rendering = fileSystem
      .makeDirectory(directory)
      .then(() => createDocumentEngine(engineTransport, createId).renderPdfPage(original.uri, options))
      .then(
        () => setRenderedImage({ status: 'ready', uri: targetUri }),
        (error: unknown) => {
          if (getErrorCode(error) === 'BAD_PASSWORD') reportBadPassword();
          else if (!signal.aborted) setRenderedImage({ status: 'failed' });
        },
      );
    return () => {
      controller.abort();
      // The next launch removes whatever stays.
      rendering.then(() => fileSystem.remove(targetUri)).catch(() => {});
    };
  }, [original, password, pageIndex, createId, engineTransport, fileSystem]);

  if (original.kind === 'pdf') return renderedImage;
  const uri = original.uris[pageIndex];
  return uri === undefined ? { status: 'failed' } : { status: 'ready', uri };
}
