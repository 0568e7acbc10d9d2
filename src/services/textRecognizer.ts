import type { OcrDpi } from '@/domain/model';
import type { Point, RecognizedLine, RecognizedWord } from './generated/engineProtocol';

export type { Point, RecognizedLine, RecognizedWord };

export interface Recognition {
  text: string;
  /** From 0 to 1, and 0 when there is no text. */
  confidence: number;
  lines: RecognizedLine[];
}

export interface TextRecognizer {
  /** `imagePath` is the URI of an image without EXIF rotation. `language` is null for automatic detection. */
  recognize(imagePath: string, dpi: OcrDpi, language?: string | null): Promise<Recognition>;
  /** Returns the BCP 47 tags that `recognize` accepts on this phone. */
  listLanguages(): Promise<string[]>;
}
