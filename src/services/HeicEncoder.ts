export interface HeicEncoder {
  isSupported(): Promise<boolean>;
  /** Writes the JPEG at `sourceUri` as HEIC, keeping its EXIF. */
  encode(sourceUri: string, outputUri: string): Promise<void>;
}
