import type { Size } from '@/domain/geometry';

/** A copy in the app's cache, in a format that Skia decodes. */
export interface PickedImage extends Size {
  uri: string;
}

export interface ImagePicker {
  /** Opens the system picker, which needs no permission. Resolves empty when it is dismissed. */
  pickImages(maximumCount: number): Promise<PickedImage[]>;
}
