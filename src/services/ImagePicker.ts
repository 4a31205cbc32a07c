import type { Size } from '@/domain/geometry';

/** The size comes from the file's header, and is not positive if that is unreadable. */
export interface PickedImage extends Size {
  /** An unmodified copy in the app's cache, or null if the file's type is not an image type. */
  uri: string | null;
}

export interface ImagePicker {
  /** Opens the system picker, which needs no permission. Resolves empty when it is dismissed. */
  pickImages(maximumCount: number): Promise<PickedImage[]>;
  /** Removes the copies that are still in the cache. */
  removeCopies(images: PickedImage[]): void;
  /**
   * Decodes at reduced size, and writes an upright JPEG on white without the source's metadata.
   * @throws `unsupported_image` if `sourceUri` cannot be decoded.
   */
  writeReducedJpeg(sourceUri: string, outputUri: string, maxSide: number): Promise<void>;
}
