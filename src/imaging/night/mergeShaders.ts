import { BIN_COUNT } from './noiseProfile';
import { getWindowOffsets, unrollLoop } from './shaderSource';

/** Frames are compared and weighted in blocks of this many pixels on a side. */
export const BLOCK_SIDE = 4;

/** Returns the root mean square difference of two frames at scales of 1, 2 and 4 pixels. */
export const NOISE_LOOKUP = `
float3 getNoise(float3 color) {
  float brightness = sqrt(dot(color, float3(1.0 / 3.0)));
  float3 code = noiseProfile.eval(float2(brightness * ${BIN_COUNT}.0, 0.5)).rgb;
  return code * code;
}`;

const BLOCK_CENTER = `
uniform float2 stride;

float2 getBlockCenter(float2 block) {
  return floor(block * stride + 0.5);
}`;

const QUADRANT_OFFSETS = getWindowOffsets([-1, 1]);

export const BRIGHTNESS_SHADER = `
uniform shader reference;
${BLOCK_CENTER}

half4 main(float2 block) {
  float2 center = getBlockCenter(block);
  float3 sum = float3(0.0);
  ${unrollLoop(QUADRANT_OFFSETS, (offset) => `sum += reference.eval(center + ${offset}).rgb;`)}
  return half4(half3(sqrt(dot(sum, float3(1.0 / 12.0)))), 1.0);
}`;

/** Writes the block's difference at 1, 2 and 4 pixels, as a square root for precision near zero. */
export const DIFFERENCE_SHADER = `
uniform shader reference;
uniform shader frame;
${BLOCK_CENTER}
uniform float2 frameShift;

float3 getDifference(float2 position) {
  half4 color = frame.eval(position + frameShift);
  half4 referenceColor = reference.eval(position);
  return color.a * referenceColor.a < 0.99 ? float3(2.0) : float3(color.rgb - referenceColor.rgb);
}

half4 main(float2 block) {
  float2 center = getBlockCenter(block);
  float3 energy = float3(0.0);
  float3 sum = float3(0.0);
  float3 difference;
  float luma;
  ${unrollLoop(
    QUADRANT_OFFSETS,
    (offset) => `
    luma = dot(getDifference(center + 1.5 * ${offset}), float3(0.299, 0.587, 0.114));
    energy.x += 3.0 * luma * luma;
    difference = getDifference(center + ${offset});
    energy.y += dot(difference, difference);
    sum += difference;`,
  )}
  energy.z = dot(sum, sum) / 4.0;
  return half4(saturate(sqrt(sqrt(energy / 12.0))), 1.0);
}`;

/** The weight falls as the difference over 3 × 3 blocks exceeds what noise explains. */
export const WEIGHT_SHADER = `
uniform shader reference;
uniform shader differences;
uniform shader noiseProfile;
uniform float frameWeight;
${NOISE_LOOKUP}

half4 main(float2 block) {
  float2 energy = float2(0.0);
  float2 code;
  ${unrollLoop(
    getWindowOffsets([-1, 0, 1]),
    (offset) => `
    code = differences.eval(block + ${offset}).gb;
    code *= code;
    energy += code * code;`,
  )}
  float2 center = block * ${BLOCK_SIDE}.0;
  float3 sum = float3(0.0);
  ${unrollLoop(QUADRANT_OFFSETS, (offset) => `sum += reference.eval(center + 2.0 * ${offset}).rgb;`)}
  float2 noise = 255.0 * getNoise(sum / 4.0).yz;
  float2 excess = energy * (65025.0 / 9.0) / (noise * noise) - float2(1.5, 2.5);
  float mismatch = max(0.0, max(excess.x, 0.5 * excess.y));
  return half4(half3(frameWeight / (1.0 + mismatch * mismatch)), 1.0);
}`;

/** The weight maps are stacked vertically in one image, which saves child shaders. */
const WEIGHT_LOOKUP = `
uniform shader weights;
uniform float blockRowCount;

float2 clampBlock(float2 block) {
  return float2(block.x, clamp(block.y, 0.5, blockRowCount - 0.5));
}`;

/** Writes the noise that remains in the merge, as a fraction of one frame's. */
export function createNoiseFractionShader(frameIndices: number[]): string {
  'worklet';
  return `
${WEIGHT_LOOKUP}

half4 main(float2 block) {
  float2 sums = float2(1.0);
  float weight;
  ${unrollLoop(
    frameIndices,
    (index) => `
    weight = weights.eval(block + float2(0.0, ${index}.0 * blockRowCount)).r;
    sums += float2(weight, weight * weight);`,
  )}
  return half4(half3(sqrt(sums.y) / sums.x), 1.0);
}`;
}

/**
 * Averages all frames in one pass, so the result is rounded once. The average is taken in
 * approximately linear light, where noise has no bias.
 */
export function createMergeShader(frameIndices: number[]): string {
  'worklet';
  return `
uniform shader reference;
${unrollLoop(frameIndices, (index) => `uniform shader frame${index};`)}
${WEIGHT_LOOKUP}

const float TOE = 0.04;

half4 main(float2 position) {
  float2 block = clampBlock(position / ${BLOCK_SIDE}.0);
  float4 color = float4(reference.eval(position).rgb + TOE, 1.0);
  float4 sum = color * color;
  ${unrollLoop(
    frameIndices,
    (index) => `
    color = frame${index}.eval(position) + float4(TOE, TOE, TOE, 0.0);
    sum += color * color * (color.a * weights.eval(block + float2(0.0, ${index}.0 * blockRowCount)).r);`,
  )}
  return half4(sqrt(sum.rgb / sum.a) - TOE, 1.0);
}`;
}
