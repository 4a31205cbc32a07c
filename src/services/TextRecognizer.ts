import type { Rect, Size } from '@/domain/geometry';
import type { OcrScript } from '@/domain/settings';

export interface RecognizedLine {
  text: string;
  /** Normalized to 0–1 of the image, from its top left. */
  frame: Rect;
}

export interface TextRecognizer {
  getSupportedScripts(): Promise<OcrScript[]>;
  /** Returns the lines in no particular order. */
  recognize(image: Size & { uri: string }, script: OcrScript): Promise<RecognizedLine[]>;
}
