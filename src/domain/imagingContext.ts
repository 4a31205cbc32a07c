import type { SkSurface, SkTypefaceFontProvider } from '@shopify/react-native-skia';

/** Holds the bundled families `Inter` (weights 500, 600 and 800) and `Lora` (italic). */
export interface FontSet {
  provider: SkTypefaceFontProvider;
  /** Further families in `provider`, for a Skia build without system font fallback. */
  fallbackFamilies: string[];
}

export interface ImagingContext {
  fonts: FontSet;
  /**
   * Returns a transparent 8-bit surface, which the caller disposes.
   * @throws `out_of_memory` when it cannot be allocated.
   */
  createSurface: (width: number, height: number) => SkSurface;
}

/** A worklet. `Input` and `Output` cross runtimes, so they hold plain data and raster images. */
export type ImageJob<Input, Output> = (context: ImagingContext, input: Input) => Output;
