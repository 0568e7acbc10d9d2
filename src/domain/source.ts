/** A file that the user picked or shared. `uri` may belong to another app, such as a `content://` URI. */
export interface SourceFile {
  uri: string;
  name: string;
  /** Null when the provider does not report it. */
  byteCount: number | null;
}

export type ExtractionSource =
  | { kind: 'file'; file: SourceFile }
  /** `imageUris` are the upright, cropped pages in order. */
  | { kind: 'camera'; name: string; imageUris: string[] }
  | { kind: 'url'; url: string };

export const MAX_FILE_BYTES = 200 * 1024 * 1024;
export const MAX_BATCH_FILE_COUNT = 50;
export const MAX_CAMERA_PAGE_COUNT = 20;
