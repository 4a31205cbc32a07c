export interface PersonSegmenter {
  /** Whether this phone can run the model. Does not load it. */
  isAvailable(): Promise<boolean>;
  /**
   * Maps 256 × 256 × 3 RGB values in 0–1 to 256 × 256 person probabilities.
   * The first call loads the model.
   */
  segment(rgb: Float32Array): Promise<Float32Array>;
}
