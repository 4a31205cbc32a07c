import type { CodeFormat } from '@/domain/codeFormat';
import type { Point } from '@/domain/geometry';

/** A code as the platform reports it, before any normalization. */
export interface DetectedCode {
  format: CodeFormat;
  /** Null when the platform could not decode the payload as text. */
  text: string | null;
  bytes: Uint8Array | null;
  /** Normalized to 0–1 of the frame. */
  center: Point;
}

export interface CodeDetector {
  detectInImage(fileUri: string): Promise<DetectedCode[]>;
}
