import type { FontSet, ImageJob } from '@/domain/imagingContext';

export interface ImageWorker {
  /** Loads the fonts once. Views draw with the same set as the jobs. */
  loadFonts(): Promise<FontSet>;
  /** Runs jobs one at a time, in call order, off the JS thread. */
  run<Input, Output>(job: ImageJob<Input, Output>, input: Input): Promise<Output>;
}
