/** Rounds to the precision that the lens buttons show. */
export function roundZoom(zoomFactor: number): number {
  'worklet';
  return Math.round(zoomFactor * 10) / 10;
}

/** Returns the longest lens that `zoomFactor` has reached. `lensZoomFactors` is ascending. */
export function findActiveLens(lensZoomFactors: number[], zoomFactor: number): number {
  const reachedLenses = lensZoomFactors.filter((lens) => roundZoom(lens) <= roundZoom(zoomFactor));
  return reachedLenses.at(-1) ?? lensZoomFactors[0];
}

/** Returns `.5`, `1` or `2.4`. */
export function formatZoom(zoomFactor: number): string {
  return String(roundZoom(zoomFactor)).replace(/^0\./, '.');
}
