import type { SourceFile } from '@/domain/source';
import type { Pickers } from '@/services/pickers';
import { uploadToCache } from '../hostClient';

export async function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<SourceFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async (file) => ({
      uri: await uploadToCache(file.name, file),
      name: file.name,
      byteCount: file.size,
    })),
  );
}

async function chooseImage(): Promise<SourceFile | null> {
  return (await chooseFiles({ accept: 'image/*' }))[0] ?? null;
}

/** The browser's file dialog stands in for the document picker, the photo library and the camera. */
export const pickers: Pickers = {
  pickFiles: ({ allowsMultiple }) => chooseFiles({ multiple: allowsMultiple }),
  pickPhoto: chooseImage,
  capturePhoto: chooseImage,
  getPendingCapture: async () => null,
};
