import { createColorMatrix, IDENTITY_MATRIX } from './colorMatrix';
import { FILTER_IDS } from './filters';
import { NEUTRAL_COLORS } from './recipe';

const SKIN = [0.85, 0.63, 0.52];
const SKY = [0.4, 0.6, 0.9];
const SHADOW = [0.15, 0.15, 0.15];

function transformColor(settings, [red, green, blue]) {
  const matrix = createColorMatrix({ ...NEUTRAL_COLORS, ...settings });
  return [0, 5, 10].map(
    (row) => matrix[row] * red + matrix[row + 1] * green + matrix[row + 2] * blue + matrix[row + 4],
  );
}

const createCloseMatchers = (values) => values.map((value) => expect.closeTo(value, 6));

test.each([null, ...FILTER_IDS])('filter %s at intensity 0 is the identity', (filterId) => {
  expect(createColorMatrix({ ...NEUTRAL_COLORS, filterId, filterIntensity: 0 })).toEqual(
    IDENTITY_MATRIX,
  );
});

test('intensity 50 lies halfway between the original and the full filter', () => {
  const full = transformColor({ filterId: 'cinema' }, SKY);
  expect(transformColor({ filterId: 'cinema', filterIntensity: 50 }, SKY)).toEqual(
    createCloseMatchers(full.map((value, channel) => (value + SKY[channel]) / 2)),
  );
});

test('any two filters differ visibly on skin, sky or shadow', () => {
  const results = [null, ...FILTER_IDS].map((filterId) =>
    [SKIN, SKY, SHADOW].flatMap((color) => transformColor({ filterId }, color)),
  );
  for (const [index, first] of results.entries()) {
    for (const second of results.slice(index + 1)) {
      const differences = first.map((value, channel) => Math.abs(value - second[channel]));
      expect(Math.max(...differences) * 255).toBeGreaterThan(15);
    }
  }
});

test.each(FILTER_IDS.filter((id) => id !== 'mono'))(
  '%s keeps the hue order of skin',
  (filterId) => {
    const [red, green, blue] = transformColor({ filterId }, SKIN);
    expect(red).toBeLessThan(1);
    expect(red).toBeGreaterThan(green);
    expect(green).toBeGreaterThan(blue);
  },
);

test('the adjustments apply to the result of the filter', () => {
  const adjustments = { brightness: 30, contrast: -20, saturation: 40 };
  expect(transformColor({ filterId: 'warm', ...adjustments }, SKY)).toEqual(
    createCloseMatchers(transformColor(adjustments, transformColor({ filterId: 'warm' }, SKY))),
  );
});

test('saturation −100 gives grey, also after a tinting filter', () => {
  const [red, green, blue] = transformColor({ filterId: 'sepia', saturation: -100 }, SKIN);
  expect([green, blue]).toEqual(createCloseMatchers([red, red]));
});

test('contrast moves tones away from the middle grey', () => {
  const [dark, middle, light] = transformColor({ contrast: 50 }, [0.25, 0.5, 0.75]);
  expect(dark).toBeLessThan(0.2);
  expect(middle).toBeCloseTo(0.5);
  expect(light).toBeGreaterThan(0.8);
});
