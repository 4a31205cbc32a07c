import type { Quad } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

export interface PageDetector {
  /** A worklet, fast enough for live frames. */
  detectInFrame: (image: LumaImage) => Quad | null;
  detectInStill(imageBytes: Uint8Array): Promise<Quad | null>;
}
