import type { ExportFormat } from '@/domain/model';

/** File systems allow 255 bytes. The rest is left for a page number, the extension and a " (2)". */
const MAX_NAME_BYTE_COUNT = 200;
/** Forbidden on some file system, invisible, an unpaired surrogate, or able to reverse the displayed name. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const VISIBLE_CHARACTER = /[^\p{Cf} ]/u;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let truncatedText = '';
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns `title` as a name that every common file system accepts. It is empty if nothing usable is left. */
export function sanitizeFileName(title: string): string {
  const name = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').replace(OUTER_DOTS_AND_SPACES, '');
  if (!VISIBLE_CHARACTER.test(name)) return '';
  return truncateToByteCount(name, MAX_NAME_BYTE_COUNT)
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
}

/** Returns the safe name without an extension, since the user may have typed that of `format`. */
export function getBaseName(typedName: string, format: ExportFormat, fallbackName: string): string {
  return sanitizeFileName(typedName.replace(new RegExp(`\\.${format}[.\\s]*$`, 'i'), '')) || fallbackName;
}

/** Pads the page number, so that the images sort in page order. */
export function getImageName(baseName: string, pageIndex: number, pageCount: number): string {
  if (pageCount === 1) return `${baseName}.jpg`;
  return `${baseName}-${String(pageIndex + 1).padStart(String(pageCount).length, '0')}.jpg`;
}
