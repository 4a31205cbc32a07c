import { NOISE_LOOKUP } from './mergeShaders';
import { getWindowOffsets, unrollLoop } from './shaderSource';

/** The colour space of JPEG and of camera frames, whose chroma has half the resolution. */
export const COLOR_CONVERSION = `
const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);
const float3x3 TO_YCC = float3x3(0.299, -0.168736, 0.5, 0.587, -0.331264, -0.418688, 0.114, 0.5, -0.081312);
const float3x3 TO_RGB = float3x3(1.0, 1.0, 1.0, 0.0, -0.344136, 1.772, 1.402, -0.714136, 0.0);`;

/** The centres of four 3 × 3 blocks that contain the pixel. All nine would add under 0.1 dB. */
const BLOCK_CENTERS = [
  [0, -1],
  [-1, 0],
  [1, 0],
  [0, 1],
];

const BLOCKS = BLOCK_CENTERS.map(([x, y]) => ({
  offsets: getWindowOffsets([x - 1, x, x + 1], [y - 1, y, y + 1]),
  basisArguments: `BASIS${1 - x}, BASIS${1 - y}`,
}));
const TAP_OFFSETS = [...new Set(BLOCKS.flatMap((block) => block.offsets))];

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
uniform float maxLumaNoiseRatio;
${NOISE_LOOKUP}

const float3 BASIS0 = float3(0.57735, 0.707107, 0.408248);
const float3 BASIS1 = float3(0.57735, 0.0, -0.816497);
const float3 BASIS2 = float3(0.57735, -0.707107, 0.408248);
const float3x3 DCT = float3x3(BASIS0, BASIS1, BASIS2);
const float3x3 INVERSE_DCT = float3x3(
  BASIS0.x, BASIS1.x, BASIS2.x, BASIS0.y, BASIS1.y, BASIS2.y, BASIS0.z, BASIS1.z, BASIS2.z);

// Returns the noise of luma and of chroma. In a camera, the coarse noise is mostly chroma.
float2 getRemainingNoise(float2 position) {
  float3 noise = getNoise(image.eval(position).rgb);
  float levelNoise = dot(noise, scaleSelector);
  float fraction = noiseFraction.eval(position * blocksPerPixel).r;
  return strength * fraction * float2(min(levelNoise, maxLumaNoiseRatio * noise.x), levelNoise);
}

float3x3 getThresholds(float noise) {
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

/** Returns the SkSL mean of `shrinkBlock` over the blocks of the variables `tap0`, `tap1`, …. */
function createShrinkExpression(swizzle: string, thresholds: string): string {
  const terms = BLOCKS.map(({ offsets, basisArguments }) => {
    const taps = offsets.map((offset) => `tap${TAP_OFFSETS.indexOf(offset)}${swizzle}`);
    return `shrinkBlock(float3x3(${taps.join()}), ${thresholds}, ${basisArguments})`;
  });
  return `(${terms.join(' + ')}) / ${terms.length}.0`;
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
  ${unrollLoop(TAP_OFFSETS, (offset, index) => `float3 tap${index} = TO_YCC * image.eval(position + ${offset}).rgb;`)}
  float2 noise = getRemainingNoise(position);
  float3x3 lumaThresholds = getThresholds(noise.x);
  float3x3 chromaThresholds = getThresholds(noise.y);
  float3 color = float3(
    ${createShrinkExpression('.x', 'lumaThresholds')},
    ${createShrinkExpression('.y', 'chromaThresholds')},
    ${createShrinkExpression('.z', 'chromaThresholds')});
  return half4(saturate(TO_RGB * color), 1.0);
}`;

/** Writes luma with 16 bits, in red and green, because the tone lift would magnify 8-bit steps. */
export const DENOISE_LUMA_SHADER = `
uniform shader image;
${DCT_SHRINKAGE}
${COLOR_CONVERSION}

half4 main(float2 position) {
  ${unrollLoop(TAP_OFFSETS, (offset, index) => `float tap${index} = dot(LUMA_WEIGHTS, image.eval(position + ${offset}).rgb);`)}
  float3x3 thresholds = getThresholds(getRemainingNoise(position).x);
  float level = 255.0 * saturate(${createShrinkExpression('', 'thresholds')});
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
  ${unrollLoop(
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
