'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { limitSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal, type Track } from '../disposal';
import { createRgbaImage, getImageSize, readRgbaPixels, renderImage } from '../images';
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

const NOISE_GRID_SIDE = 64;
const SELF_DIFFERENCE_SHIFT = BLOCK_SIDE;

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

function createDifferencePass(
  reference: SkImage,
  frame: SkImage,
  size: Size,
  stride: number[],
): ShaderPass {
  return {
    source: DIFFERENCE_SHADER,
    size,
    inputs: [
      [reference, 'linear'],
      [frame, 'linear'],
    ],
    uniforms: stride.concat(frame === reference ? SELF_DIFFERENCE_SHIFT : 0),
  };
}

function estimateNoise(context: ImagingContext, reference: SkImage, frames: SkImage[]): SkImage {
  const size = limitSize(getGridSize(reference, BLOCK_SIDE), NOISE_GRID_SIDE);
  const stride = [reference.width() / size.width, reference.height() / size.height];
  const passes: ShaderPass[] = [
    { source: BRIGHTNESS_SHADER, size, inputs: [[reference, 'linear']], uniforms: stride },
  ];
  for (const frame of [reference].concat(frames)) {
    passes.push(createDifferencePass(reference, frame, size, stride));
  }
  const samples = runWithDisposal((track) => readRgbaPixels(track(renderStack(context, passes))));
  const profile = computeNoiseProfile(samples, size.width * size.height);
  return createRgbaImage(profile, { width: BIN_COUNT, height: 1 });
}

function renderWeights(
  context: ImagingContext,
  reference: SkImage,
  frames: SkImage[],
  noiseProfile: SkImage,
): SkImage {
  const size = getGridSize(reference, BLOCK_SIDE);
  return runWithDisposal((track) => {
    const passes = frames.map((frame): ShaderPass => {
      const differencePass = createDifferencePass(reference, frame, size, [BLOCK_SIDE, BLOCK_SIDE]);
      return {
        source: WEIGHT_SHADER,
        size,
        inputs: [
          [reference, 'linear'],
          [track(renderPass(context, differencePass)), 'nearest'],
          [noiseProfile, 'linear'],
        ],
        uniforms: [],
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
