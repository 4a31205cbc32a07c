'worklet';

export function getMean(values: number[]): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

/** Returns the value that the fraction `rank` of `values` is below, or 0 for no values. */
export function getQuantile(values: ArrayLike<number>, rank: number): number {
  return new Float32Array(values).sort()[Math.round(rank * (values.length - 1))] ?? 0;
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}
