'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { limitSize, scaleSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal, type Track } from '../disposal';
import {
  copyToRasterImage,
  createRgbaImage,
  getImageSize,
  readRgbaPixels,
  resizeImage,
} from '../images';
import { renderPass, type ShaderPass } from '../shaderPass';
import {
  CELL_FLOW_SHADER,
  FLOW_ZERO_CODE,
  GRADIENT_SHADER,
  REFINE_SHADER,
  SEARCH_SHADER,
  TEXTURE_SHADER,
  WARP_SHADER,
} from './alignmentShaders';
import { fitCameraMotion, type CameraMotion, type FlowSample } from './cameraMotion';
import { computeExposureGain } from './exposureGain';
import { readFlowSamples, selectTexturedTiles, type TexturedTile } from './flowSamples';
import { getGridSize } from './grid';

/** Motion is measured at half the frame size or this side, whichever is less, and in its pixels. */
const ANALYSIS_SIDE = 512;

/** From fine to coarse. `scale` is in analysis pixels, and `tileSide` in the level's own. */
const LEVELS = [
  { scale: 1, tileSide: 8 },
  { scale: 2, tileSide: 8 },
  { scale: 4, tileSide: 4 },
  { scale: 8, tileSide: 4 },
];
const COARSEST_INDEX = LEVELS.length - 1;
const EXPOSURE_LEVEL_INDEX = 1;

/** The side of the area that shares one local flow, in analysis pixels. */
const CELL_SIDE = 4;

export interface AlignmentInput {
  reference: SkImage;
  frame: SkImage;
  /** The flow of the adjacent frame. The search starts there, so it follows sustained motion. */
  previousFlow: Uint8Array | null;
}

export interface Alignment {
  /** The frame in the reference's coordinates, as a raster image that the receiver disposes. */
  image: SkImage;
  flow: Uint8Array;
}

interface Reference {
  pyramid: SkImage[];
  gradients: SkImage[];
  texturedTiles: TexturedTile[];
}

function buildPyramid(context: ImagingContext, image: SkImage, track: Track): SkImage[] {
  const analysisSize = limitSize(scaleSize(getImageSize(image), 0.5), ANALYSIS_SIDE);
  const coarsestScale = LEVELS[COARSEST_INDEX].scale;
  const coarsestSize = scaleSize(analysisSize, 1 / coarsestScale);
  const pyramid: SkImage[] = [];
  for (const level of LEVELS) {
    const size = scaleSize(coarsestSize, coarsestScale / level.scale);
    pyramid.push(track(resizeImage(context, pyramid[pyramid.length - 1] ?? image, size)));
  }
  return pyramid;
}

function analyzeReference(context: ImagingContext, image: SkImage, track: Track): Reference {
  const pyramid = buildPyramid(context, image, track);
  const gradients = pyramid.map((level) =>
    track(
      renderPass(context, {
        source: GRADIENT_SHADER,
        size: getImageSize(level),
        inputs: [[level, 'nearest']],
        uniforms: [],
      }),
    ),
  );
  const grid = getGridSize(pyramid[0], LEVELS[0].tileSide);
  const texture = track(
    renderPass(context, {
      source: TEXTURE_SHADER,
      size: grid,
      inputs: [[gradients[0], 'nearest']],
      uniforms: [LEVELS[0].tileSide],
    }),
  );
  return { pyramid, gradients, texturedTiles: selectTexturedTiles(readRgbaPixels(texture), grid) };
}

/** Returns the flow of each finest tile, refined from coarse to fine. */
function estimateTileFlow(
  context: ImagingContext,
  reference: Reference,
  pyramid: SkImage[],
  previousFlow: SkImage,
): SkImage {
  const createPass = (source: string, index: number, prior: SkImage): ShaderPass => {
    const size = getGridSize(pyramid[index], LEVELS[index].tileSide);
    return {
      source,
      size,
      inputs: [
        [reference.pyramid[index], 'linear'],
        [pyramid[index], 'linear'],
        [prior, 'nearest'],
      ],
      uniforms: [LEVELS[index].tileSide, LEVELS[index].scale, prior.width() / size.width],
    };
  };
  return runWithDisposal((track) => {
    let flow = renderPass(context, createPass(SEARCH_SHADER, COARSEST_INDEX, previousFlow));
    for (let index = COARSEST_INDEX; index >= 0; index--) {
      const pass = createPass(REFINE_SHADER, index, track(flow));
      pass.inputs.push([reference.gradients[index], 'nearest']);
      flow = renderPass(context, pass);
    }
    return flow;
  });
}

function createFlowImage(flow: Uint8Array | null, grid: Size): SkImage {
  if (flow) return createRgbaImage(flow, grid);
  const zeroFlow = Uint8Array.of(FLOW_ZERO_CODE / 16, FLOW_ZERO_CODE / 16, 0, 255);
  return createRgbaImage(zeroFlow, { width: 1, height: 1 });
}

function selectCellFlow(
  context: ImagingContext,
  images: { reference: SkImage; frame: SkImage; tileFlow: SkImage },
  motion: CameraMotion,
): SkImage {
  const { reference, frame, tileFlow } = images;
  return renderPass(context, {
    source: CELL_FLOW_SHADER,
    size: getGridSize(frame, CELL_SIDE),
    inputs: [
      [reference, 'linear'],
      [frame, 'linear'],
      [tileFlow, 'nearest'],
    ],
    uniforms: [CELL_SIDE, LEVELS[0].tileSide, ...motion, frame.width(), frame.height()],
  });
}

function measureExposureGain(
  reference: Reference,
  pyramid: SkImage[],
  samples: FlowSample[],
): number[] {
  const images = {
    reference: readRgbaPixels(reference.pyramid[EXPOSURE_LEVEL_INDEX]),
    frame: readRgbaPixels(pyramid[EXPOSURE_LEVEL_INDEX]),
    size: getImageSize(pyramid[EXPOSURE_LEVEL_INDEX]),
    flowScale: LEVELS[EXPOSURE_LEVEL_INDEX].scale,
  };
  return computeExposureGain(images, samples);
}

function warpFrame(
  context: ImagingContext,
  frame: SkImage,
  warp: { cellFlow: SkImage; motion: CameraMotion; exposureGain: number[] },
): SkImage {
  const { cellFlow, motion, exposureGain } = warp;
  const size = getImageSize(frame);
  const cellsPerPixel = [cellFlow.width() / size.width, cellFlow.height() / size.height];
  const flowScale = cellsPerPixel.map((density) => 1 / (density * CELL_SIDE));
  const flowPerColumn = [motion[1], motion[4]].map((slope) => slope / cellFlow.width());
  const flowPerRow = [motion[2], motion[5]].map((slope) => slope / cellFlow.height());
  return renderPass(context, {
    source: WARP_SHADER,
    size,
    inputs: [
      [frame, 'cubic'],
      [cellFlow, 'nearest'],
    ],
    uniforms: [size.width, size.height].concat(
      flowScale,
      cellsPerPixel,
      flowPerColumn,
      flowPerRow,
      exposureGain,
      1,
    ),
  });
}

/** The image job that resamples `frame` by the camera's motion and the local motion. */
export function alignFrame(context: ImagingContext, input: AlignmentInput): Alignment {
  return runWithDisposal((track) => {
    const reference = analyzeReference(context, input.reference, track);
    const pyramid = buildPyramid(context, input.frame, track);
    const grid = getGridSize(pyramid[0], LEVELS[0].tileSide);
    const priorFlow = track(createFlowImage(input.previousFlow, grid));
    const tileFlow = track(estimateTileFlow(context, reference, pyramid, priorFlow));

    const flow = readRgbaPixels(tileFlow);
    const samples = readFlowSamples(flow, grid, reference.texturedTiles);
    const motion = fitCameraMotion(samples);
    const images = { reference: reference.pyramid[0], frame: pyramid[0], tileFlow };
    const cellFlow = track(selectCellFlow(context, images, motion));
    const exposureGain = measureExposureGain(reference, pyramid, samples);

    const warped = track(warpFrame(context, input.frame, { cellFlow, motion, exposureGain }));
    return { image: copyToRasterImage(warped), flow };
  });
}
