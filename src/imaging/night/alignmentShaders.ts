import { getWindowOffsets, unrollLoop } from './shaderSource';

/** A flow image holds 12 bits per axis: steps of 1/16 analysis pixel over ±128. */
export const FLOW_STEPS_PER_PIXEL = 16;
export const FLOW_ZERO_CODE = 2048;

const FLOW_CODEC = `
half4 encodeFlow(float2 flow) {
  float2 code = clamp(floor(flow * ${FLOW_STEPS_PER_PIXEL}.0 + ${FLOW_ZERO_CODE}.5), 0.0, 4095.0);
  float2 high = floor(code / 16.0);
  float2 low = code - high * 16.0;
  return half4(float3(high, low.x * 16.0 + low.y) / 255.0, 1.0);
}

float2 decodeFlow(half4 color) {
  float3 bytes = floor(float3(color.rgb) * 255.0 + 0.5);
  float2 low = float2(floor(bytes.b / 16.0), mod(bytes.b, 16.0));
  return (bytes.rg * 16.0 + low - ${FLOW_ZERO_CODE}.0) / ${FLOW_STEPS_PER_PIXEL}.0;
}`;

const MATCH_OFFSETS = getWindowOffsets([-2.25, -0.75, 0.75, 2.25]);

/**
 * `getCost` compares the frame with the 6 × 6 reference patch that `loadPatch` has read. It
 * discounts the mean difference, which a change of lighting also causes.
 */
const MATCH_COST = `
float3 referencePatch[${MATCH_OFFSETS.length}];

void loadPatch(float2 center) {
  ${unrollLoop(MATCH_OFFSETS, (offset, index) => `referencePatch[${index}] = reference.eval(center + ${offset}).rgb;`)}
}

float getCost(float2 center) {
  float3 cost = float3(1e-4);
  float3 sum = float3(0.0);
  float3 difference;
  ${unrollLoop(
    MATCH_OFFSETS,
    (offset, index) => `
    difference = frame.eval(center + ${offset}).rgb - referencePatch[${index}];
    sum += difference;
    cost += difference * difference;`,
  )}
  return cost.r + cost.g + cost.b - 0.9 * dot(sum, sum) / ${MATCH_OFFSETS.length}.0;
}`;

/** Mirrors `getCameraFlow` in cameraMotion.ts. */
const CAMERA_FLOW = `
uniform float3 motionX;
uniform float3 motionY;
uniform float2 perspective;
uniform float2 analysisSize;

float2 getCameraFlow(float2 position) {
  float2 point = position / analysisSize - 0.5;
  float3 terms = float3(1.0, point);
  return float2(dot(motionX, terms), dot(motionY, terms)) + point * dot(perspective, point);
}`;

/** Writes the luminance gradient, offset by 128 levels, to red and green, and luminance to blue. */
export const GRADIENT_SHADER = `
uniform shader image;

half4 main(float2 position) {
  half3 horizontal = image.eval(position + float2(1, 0)).rgb - image.eval(position - float2(1, 0)).rgb;
  half3 vertical = image.eval(position + float2(0, 1)).rgb - image.eval(position - float2(0, 1)).rgb;
  half2 gradient = half2(dot(horizontal, half3(1.0 / 3.0)), dot(vertical, half3(1.0 / 3.0)));
  half luminance = dot(image.eval(position).rgb, half3(1.0 / 3.0));
  return half4(saturate(gradient + 128.0 / 255.0), luminance, 1.0);
}`;

/** Writes each tile's gradient magnitude in its weakest direction, which limits its accuracy. */
export const TEXTURE_SHADER = `
uniform shader gradients;
uniform float tileSide;

half4 main(float2 tile) {
  float3 tensor = float3(0.0);
  for (float y = -3.5; y < 4.0; y++) {
    for (float x = -3.5; x < 4.0; x++) {
      float2 gradient = float2(gradients.eval(tile * tileSide + float2(x, y)).rg) - 128.0 / 255.0;
      tensor += gradient.xyx * gradient.xyy / 64.0;
    }
  }
  float weakest = (tensor.x + tensor.y) / 2.0 - length(float2((tensor.x - tensor.y) / 2.0, tensor.z));
  return half4(half3(saturate(4.0 * sqrt(max(weakest, 0.0)))), 1.0);
}`;

/** Tests every whole-pixel offset within 4 pixels of the prior flow. */
export const SEARCH_SHADER = `
uniform shader reference;
uniform shader frame;
uniform shader priorFlow;
uniform float tileSide;
uniform float levelScale;
uniform float priorScale;
${FLOW_CODEC}
${MATCH_COST}

half4 main(float2 tile) {
  float2 prior = decodeFlow(priorFlow.eval(tile * priorScale)) / levelScale;
  float2 best = prior;
  float bestCost = 1e4;
  loadPatch(tile * tileSide);
  for (float y = -4.0; y <= 4.0; y++) {
    for (float x = -4.0; x <= 4.0; x++) {
      float2 offset = float2(x, y);
      float cost = getCost(tile * tileSide + prior + offset) * (1.0 + 0.1 * length(offset));
      if (cost < bestCost) {
        bestCost = cost;
        best = prior + offset;
      }
    }
  }
  return encodeFlow(best * levelScale);
}`;

/** Adopts the best flow of the tile and its neighbours, then takes two Lucas-Kanade steps. */
export const REFINE_SHADER = `
uniform shader reference;
uniform shader frame;
uniform shader priorFlow;
uniform shader gradients;
uniform float tileSide;
uniform float levelScale;
uniform float priorScale;
${FLOW_CODEC}
${MATCH_COST}

float2 getStep(float2 center, float2 flow) {
  float3 tensor = float3(4e-4, 4e-4, 0.0);
  float2 mismatch = float2(0.0);
  float3 sum = float3(0.0);
  float3 texel;
  for (float y = -3.5; y < 4.0; y++) {
    ${unrollLoop(
      [-3.5, -2.5, -1.5, -0.5, 0.5, 1.5, 2.5, 3.5],
      (x) => `
      texel = gradients.eval(center + float2(${x}, y)).rgb - float3(128.0 / 255.0, 128.0 / 255.0, 0);
      texel.z -= dot(frame.eval(center + flow + float2(${x}, y)).rgb, half3(1.0 / 3.0));
      sum += texel;
      tensor += texel.xyx * texel.xyy;
      mismatch += texel.xy * texel.z;`,
    )}
  }
  tensor -= sum.xyx * sum.xyy / 64.0;
  mismatch -= sum.xy * sum.z / 64.0;
  float determinant = tensor.x * tensor.y - tensor.z * tensor.z;
  return clamp(2.0 * (tensor.yx * mismatch - tensor.z * mismatch.yx) / determinant, -1.0, 1.0);
}

half4 main(float2 tile) {
  float2 center = tile * tileSide;
  float2 best = decodeFlow(priorFlow.eval(tile * priorScale)) / levelScale;
  loadPatch(center);
  float bestCost = 0.9 * getCost(center + best);
  float2 direction = float2(1.0, 0.0);
  for (int index = 0; index < 4; index++) {
    float2 flow = decodeFlow(priorFlow.eval(tile * priorScale + direction)) / levelScale;
    direction = float2(-direction.y, direction.x);
    if (distance(flow, best) < 0.5) continue;
    float cost = getCost(center + flow);
    if (cost < bestCost) {
      bestCost = cost;
      best = flow;
    }
  }
  for (int index = 0; index < 2; index++) best += getStep(center, best);
  return encodeFlow(best * levelScale);
}`;

/**
 * Writes each cell's flow. It is the camera's unless one of the four nearest tiles matches clearly
 * better, so noise alone does not deform a frame.
 */
export const CELL_FLOW_SHADER = `
uniform shader reference;
uniform shader frame;
uniform shader tileFlow;
uniform float cellSide;
uniform float tileSide;
${CAMERA_FLOW}
${FLOW_CODEC}
${MATCH_COST}

half4 main(float2 cell) {
  float2 center = cell * cellSide;
  float2 cameraFlow = getCameraFlow(center);
  float2 best = float2(0.0);
  loadPatch(center);
  float bestCost = 0.6 * getCost(center + cameraFlow);
  for (float y = -1.0; y <= 1.0; y += 2.0) {
    for (float x = -1.0; x <= 1.0; x += 2.0) {
      float2 tile = floor(center / tileSide + 0.5 * float2(x, y)) + 0.5;
      float2 localFlow = decodeFlow(tileFlow.eval(tile)) - getCameraFlow(tile * tileSide);
      if (distance(localFlow, best) < 0.15) continue;
      float cost = getCost(center + cameraFlow + localFlow);
      if (cost < bestCost) {
        bestCost = cost;
        best = localFlow;
      }
    }
  }
  return encodeFlow(cameraFlow + best);
}`;

/**
 * Resamples the frame into the reference's coordinates, and is transparent where it has no data.
 * Within a cell, the flow follows the camera's rotation.
 */
export const WARP_SHADER = `
uniform shader frame;
uniform shader cellFlow;
uniform float2 frameSize;
uniform float2 flowScale;
uniform float2 cellsPerPixel;
uniform float2 flowPerColumn;
uniform float2 flowPerRow;
uniform half4 exposureGain;
${FLOW_CODEC}

half4 main(float2 position) {
  float2 cell = position * cellsPerPixel;
  float2 offset = fract(cell) - 0.5;
  float2 flow = decodeFlow(cellFlow.eval(cell)) + flowPerColumn * offset.x + flowPerRow * offset.y;
  float2 source = position + flow * flowScale;
  half coverage = half(source == clamp(source, float2(0.0), frameSize));
  return saturate(frame.eval(source) * exposureGain) * coverage;
}`;
