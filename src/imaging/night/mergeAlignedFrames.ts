'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { limitSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal, type Track } from '../disposal';
import { createRgbaImage, getImageSize, readRgbaPixels, renderImage } from '../images';
import { computeFrameWeights } from './frameWeights';
import { getGridSize } from './grid';
import {
  BLOCK_SIDE,
  BRIGHTNESS_SHADER,
  createMergeShader,
  createNoiseFractionShader,
  DIFFERENCE_SHADER,
  WEIGHT_SHADER,
} from './mergeShaders';
import { BIN_COUNT, computeNoiseProfile } from './noiseProfile';
import { drawPass, renderPass, type ShaderInput, type ShaderPass } from '../shaderPass';

export interface Merge {
  image: SkImage;
  /** The noise of one frame by brightness, as `computeNoiseProfile` encodes it. */
  noiseProfile: SkImage;
  /** The noise that remains in each block, as a fraction of one frame's. */
  noiseFraction: SkImage;
}

const SAMPLE_GRID_SIDE = 64;
const NO_SHIFT = [0, 0];

/** Wider than the blotches of a camera's noise. */
const NOISE_SHIFT = [BLOCK_SIDE, BLOCK_SIDE];

/** Narrow, so that the difference depends on the finest detail. */
const EDGE_SHIFT = [2, 1];

/** The blocks at which a pass samples the frames. `stride` is in pixels. */
interface BlockGrid {
  size: Size;
  stride: number[];
}

/** Draws passes of one size below each other. */
function renderStack(context: ImagingContext, passes: ShaderPass[]): SkImage {
  const { width, height } = passes[0].size;
  return renderImage(context, { width, height: height * passes.length }, (canvas) => {
    for (const pass of passes) {
      drawPass(canvas, pass);
      canvas.translate(0, height);
    }
  });
}

function readStack(context: ImagingContext, passes: ShaderPass[]): Uint8Array {
  return runWithDisposal((track) => readRgbaPixels(track(renderStack(context, passes))));
}

function getSampleGrid(image: SkImage): BlockGrid {
  const size = limitSize(getGridSize(image, BLOCK_SIDE), SAMPLE_GRID_SIDE);
  return { size, stride: [image.width() / size.width, image.height() / size.height] };
}

function createDifferencePass(
  grid: BlockGrid,
  first: SkImage,
  second: SkImage,
  shift: number[],
): ShaderPass {
  return {
    source: DIFFERENCE_SHADER,
    size: grid.size,
    inputs: [
      [first, 'linear'],
      [second, 'linear'],
    ],
    uniforms: grid.stride.concat(shift),
  };
}

function estimateNoise(context: ImagingContext, reference: SkImage, frames: SkImage[]): SkImage {
  const grid = getSampleGrid(reference);
  const { size, stride } = grid;
  const samples = readStack(context, [
    { source: BRIGHTNESS_SHADER, size, inputs: [[reference, 'linear']], uniforms: stride },
    createDifferencePass(grid, reference, reference, NOISE_SHIFT),
    ...frames.map((frame) => createDifferencePass(grid, reference, frame, NO_SHIFT)),
  ]);
  const profile = computeNoiseProfile(samples, size.width * size.height);
  return createRgbaImage(profile, { width: BIN_COUNT, height: 1 });
}

function weighFrames(context: ImagingContext, reference: SkImage, frames: SkImage[]): number[] {
  const grid = getSampleGrid(reference);
  const samples = readStack(
    context,
    [reference, ...frames].map((frame) => createDifferencePass(grid, frame, frame, EDGE_SHIFT)),
  );
  return computeFrameWeights(samples, grid.size.width * grid.size.height);
}

function renderWeights(
  context: ImagingContext,
  reference: SkImage,
  frames: SkImage[],
  noiseProfile: SkImage,
): SkImage {
  const grid = { size: getGridSize(reference, BLOCK_SIDE), stride: [BLOCK_SIDE, BLOCK_SIDE] };
  const frameWeights = weighFrames(context, reference, frames);
  return runWithDisposal((track) => {
    const passes = frames.map((frame, index): ShaderPass => {
      const differencePass = createDifferencePass(grid, reference, frame, NO_SHIFT);
      return {
        source: WEIGHT_SHADER,
        size: grid.size,
        inputs: [
          [reference, 'linear'],
          [track(renderPass(context, differencePass)), 'nearest'],
          [noiseProfile, 'linear'],
        ],
        uniforms: [frameWeights[index]],
      };
    });
    return renderStack(context, passes);
  });
}

/** Averages `alignedFrames` into `reference` where they match. `trackResult` owns the result. */
export function mergeAlignedFrames(
  context: ImagingContext,
  reference: SkImage,
  alignedFrames: SkImage[],
  trackResult: Track,
): Merge {
  const noiseProfile = trackResult(estimateNoise(context, reference, alignedFrames));
  const blockGrid = getGridSize(reference, BLOCK_SIDE);
  const frameIndices = alignedFrames.map((_, index) => index);
  const frameInputs = [reference]
    .concat(alignedFrames)
    .map((frame): ShaderInput => [frame, 'nearest']);
  return runWithDisposal((track) => {
    const weights = track(renderWeights(context, reference, alignedFrames, noiseProfile));
    const noiseFraction = trackResult(
      renderPass(context, {
        source: createNoiseFractionShader(frameIndices),
        size: blockGrid,
        inputs: [[weights, 'nearest']],
        uniforms: [blockGrid.height],
      }),
    );
    const image = trackResult(
      renderPass(context, {
        source: createMergeShader(frameIndices),
        size: getImageSize(reference),
        inputs: frameInputs.concat([[weights, 'linear']]),
        uniforms: [blockGrid.height],
      }),
    );
    return { image, noiseProfile, noiseFraction };
  });
}
