import type { OcrDpi } from '@/domain/model';

/** Pixels of the image, from its top-left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface RecognizedWord {
  text: string;
  /** Top-left, top-right, bottom-right and bottom-left of the word as it is read, so they give its angle. */
  corners: [Point, Point, Point, Point];
  /** From 0 to 1. */
  confidence: number;
}

export interface RecognizedLine {
  /** In reading order. */
  words: RecognizedWord[];
}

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
