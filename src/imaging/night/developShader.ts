import { COLOR_CONVERSION } from './denoiseShaders';
import { NOISE_LOOKUP } from './mergeShaders';

export const DEVELOP_SHADER = `
uniform shader luma;
uniform shader detail;
uniform shader base;
uniform shader chromaSlope;
uniform shader noiseProfile;
uniform float gain;
uniform float ditherAmplitude;
${NOISE_LOOKUP}
${COLOR_CONVERSION}

// Chroma follows the luma detail, which restores the colour edges that subsampling blurred.
float3 getColor(float2 position) {
  float2 lumaCode = luma.eval(position).rg;
  float lumaValue = (floor(lumaCode.x * 255.0 + 0.5) + lumaCode.y) / 255.0;
  float3 baseColor = TO_YCC * base.eval(position / 2.0).rgb;
  float3 detailColor = TO_YCC * detail.eval(position).rgb;
  float2 slope = 2.0 * (float2(chromaSlope.eval(position / 2.0).rg) - 128.0 / 255.0);
  float2 chroma = mix(baseColor.yz, detailColor.yz, 0.4) + slope * (lumaValue - baseColor.x);
  return saturate(TO_RGB * float3(lumaValue, chroma));
}

// Noise is clipped at zero, so its mean turns black to grey. Slightly above black, the gamma
// curve lowers the mean instead. Both offsets scale with the noise in the shadows.
float3 removeNoiseBias(float3 color) {
  float noise = getNoise(float3(0.08)).y;
  float3 level = color / noise;
  return saturate(color + noise * (1.0 / (level + 2.2) - 1.45 * exp(-level * level / 5.5)));
}

// One factor for all channels keeps the hue. The curve keeps 0 and 1, and has slope 1 at black.
float3 liftTones(float3 color) {
  float peak = max(color.r, max(color.g, color.b));
  float localGain = mix(1.0, gain, peak / (peak + 0.03));
  return color * localGain / (1.0 + (localGain - 1.0) * peak);
}

// The R2 low-discrepancy sequence, centred on zero.
float getDither(float2 position) {
  return fract(dot(position, float2(0.7548777, 0.5698403))) - 0.5;
}

half4 main(float2 position) {
  float3 color = liftTones(removeNoiseBias(getColor(position)));
  return half4(saturate(color + ditherAmplitude * getDither(position)), 1.0);
}`;
