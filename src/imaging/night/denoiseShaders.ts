import { NOISE_LOOKUP } from './mergeShaders';
import { getWindowOffsets, unroll } from './shaderSource';

/** The colour space of JPEG and of camera frames, whose chroma has half the resolution. */
export const COLOR_CONVERSION = `
const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);
const float3x3 TO_YCC = float3x3(0.299, -0.168736, 0.5, 0.587, -0.331264, -0.418688, 0.114, 0.5, -0.081312);
const float3x3 TO_RGB = float3x3(1.0, 1.0, 1.0, 0.0, -0.344136, 1.772, 1.402, -0.714136, 0.0);`;

const WINDOW_OFFSETS = getWindowOffsets([-2, -1, 0, 1, 2]);

/** The top left corners, in the 5 × 5 window, of the nine 3 × 3 blocks that contain its centre. */
const BLOCK_CORNERS = [0, 1, 2].flatMap((row) => [0, 1, 2].map((column) => ({ row, column })));

/**
 * `shrinkBlock` attenuates the DCT coefficients of a block that are small against the noise, and
 * returns the one pixel that `basisX` and `basisY` select.
 */
const DCT_SHRINKAGE = `
uniform shader noiseProfile;
uniform shader noiseFraction;
uniform float3 scaleSelector;
uniform float blocksPerPixel;
uniform float strength;
${NOISE_LOOKUP}

const float3 BASIS0 = float3(0.57735, 0.707107, 0.408248);
const float3 BASIS1 = float3(0.57735, 0.0, -0.816497);
const float3 BASIS2 = float3(0.57735, -0.707107, 0.408248);
const float3x3 DCT = float3x3(BASIS0, BASIS1, BASIS2);
const float3x3 INVERSE_DCT = float3x3(
  BASIS0.x, BASIS1.x, BASIS2.x, BASIS0.y, BASIS1.y, BASIS2.y, BASIS0.z, BASIS1.z, BASIS2.z);

float3x3 getThresholds(float2 position, float3 color) {
  float noise = strength * dot(getNoise(color), scaleSelector);
  noise *= noiseFraction.eval(position * blocksPerPixel).r;
  noise *= noise;
  float3 threshold = float3(noise * noise + 1e-20);
  return float3x3(float3(1e-20, threshold.yz), threshold, threshold);
}

float shrinkBlock(float3x3 block, float3x3 thresholds, float3 basisX, float3 basisY) {
  float3x3 coefficients = DCT * block * INVERSE_DCT;
  float3x3 energy = matrixCompMult(coefficients, coefficients);
  energy = matrixCompMult(energy, energy);
  return dot(basisX, (matrixCompMult(coefficients, energy) / (energy + thresholds)) * basisY);
}`;

/** Returns the SkSL mean of `shrinkBlock` over the nine blocks of the variables `tap0` to `tap24`. */
function createShrinkExpression(swizzle: string): string {
  const terms = BLOCK_CORNERS.map(({ row, column }) => {
    const taps = BLOCK_CORNERS.map(
      (offset) => `tap${(row + offset.row) * 5 + column + offset.column}${swizzle}`,
    );
    return `shrinkBlock(float3x3(${taps.join()}), thresholds, BASIS${2 - column}, BASIS${2 - row})`;
  });
  return `(${terms.join(' + ')}) / 9.0`;
}

export const HALVE_SHADER = `
uniform shader image;

half4 main(float2 position) {
  return image.eval(position * 2.0);
}`;

/** Replaces the low frequencies of `image` with their denoised version. */
export const REPLACE_BASE_SHADER = `
uniform shader image;
uniform shader noisyBase;
uniform shader denoisedBase;

half4 main(float2 position) {
  half3 correction = denoisedBase.eval(position / 2.0).rgb - noisyBase.eval(position / 2.0).rgb;
  return half4(saturate(image.eval(position).rgb + correction), 1.0);
}`;

export const DENOISE_COLOR_SHADER = `
uniform shader image;
${DCT_SHRINKAGE}
${COLOR_CONVERSION}

half4 main(float2 position) {
  ${unroll(WINDOW_OFFSETS, (offset, index) => `float3 tap${index} = TO_YCC * image.eval(position + ${offset}).rgb;`)}
  float3x3 thresholds = getThresholds(position, image.eval(position).rgb);
  float3 color = float3(${['.x', '.y', '.z'].map(createShrinkExpression).join()});
  return half4(saturate(TO_RGB * color), 1.0);
}`;

/** Writes luma with 16 bits, in red and green, because the tone lift would magnify 8-bit steps. */
export const DENOISE_LUMA_SHADER = `
uniform shader image;
${DCT_SHRINKAGE}
${COLOR_CONVERSION}

half4 main(float2 position) {
  ${unroll(WINDOW_OFFSETS, (offset, index) => `float tap${index} = dot(LUMA_WEIGHTS, image.eval(position + ${offset}).rgb);`)}
  float3x3 thresholds = getThresholds(position, image.eval(position).rgb);
  float level = 255.0 * saturate(${createShrinkExpression('')});
  return half4(floor(level) / 255.0, fract(level), 0.0, 1.0);
}`;

/** Writes the local slope of each chroma channel against luma, halved and offset by 128 levels. */
export const CHROMA_SLOPE_SHADER = `
uniform shader image;
${COLOR_CONVERSION}

half4 main(float2 position) {
  float3 sum = float3(0.0);
  float3 productSum = float3(0.0);
  float3 color;
  ${unroll(
    getWindowOffsets([-1, 0, 1]),
    (offset) => `
    color = TO_YCC * image.eval(position + ${offset}).rgb;
    sum += color;
    productSum += color * color.x;`,
  )}
  float3 covariance = productSum / 9.0 - sum * sum.x / 81.0;
  float2 slope = covariance.yz / (covariance.x + 2e-4);
  return half4(saturate(slope / 2.0 + 128.0 / 255.0), 0.0, 1.0);
}`;
