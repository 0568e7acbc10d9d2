import type { SourceFile } from '@/domain/source';

/** The system's pickers. A cancelled picker returns no file. */
export interface Pickers {
  pickFiles(options: { allowsMultiple: boolean }): Promise<SourceFile[]>;
  pickPhoto(): Promise<SourceFile | null>;
  /** Needs the camera permission. */
  capturePhoto(): Promise<SourceFile | null>;
  /** Returns the photo of a capture during which Android killed the app. */
  getPendingCapture(): Promise<SourceFile | null>;
}
