export interface MotionSample {
  /**
   * Gravity in m/s², with x to the right of the screen, y to its top and z out of it.
   * An upright phone reads y ≈ −9.8, and one lying face up z ≈ −9.8.
   */
  gravity: { x: number; y: number; z: number };
  /** The magnitude of the angular velocity, or null without a gyroscope. */
  rotationDegreesPerSecond: number | null;
}

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  /** Returns the function that ends the subscription. */
  subscribe(onSample: (sample: MotionSample) => void): () => void;
}
