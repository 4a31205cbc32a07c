import { applyColorModel } from './colorModel';

const RED = [200, 0, 0, 255];
const BLUE = [0, 0, 200, 255];

/** Returns the level of one pixel among 100 red person pixels and 100 blue background pixels. */
function getLevel(color, probability) {
  const probabilities = Float32Array.of(probability, ...Array(100).fill(1), ...Array(100).fill(0));
  const rgba = Uint8Array.from([color, ...Array(100).fill(RED), ...Array(100).fill(BLUE)].flat());
  return applyColorModel(probabilities, rgba)[0];
}

test('colour decides where the model is unsure', () => {
  expect(getLevel(RED, 0.4)).toBeGreaterThan(160);
  expect(getLevel(BLUE, 0.6)).toBeLessThan(95);
});

test('colour does not overrule a confident model', () => {
  expect(getLevel(RED, 0.02)).toBeLessThan(40);
  expect(getLevel(BLUE, 0.98)).toBeGreaterThan(215);
});
