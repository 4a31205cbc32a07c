'worklet';

export const MODEL_SIDE = 256;

/** Converts the `MODEL_SIDE` rows of `rgba` from `firstRow` on to the model's RGB tensor. */
export function createModelInput(
  rgba: Uint8Array,
  firstRow: number,
  isMirrored: boolean,
): Float32Array {
  const input = new Float32Array(MODEL_SIDE * MODEL_SIDE * 3);
  const step = isMirrored ? -4 : 4;
  let target = 0;
  for (let row = firstRow; row < firstRow + MODEL_SIDE; row++) {
    let source = (row * MODEL_SIDE + (isMirrored ? MODEL_SIDE - 1 : 0)) * 4;
    for (let column = 0; column < MODEL_SIDE; column++, source += step) {
      input[target++] = rgba[source] / 255;
      input[target++] = rgba[source + 1] / 255;
      input[target++] = rgba[source + 2] / 255;
    }
  }
  return input;
}
