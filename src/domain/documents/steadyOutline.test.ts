import fc from 'fast-check';

import { SAMPLE_PAGE_QUAD } from '@dev/fakes/samplePage';

import { INITIAL_OUTLINE, updateOutline } from './steadyOutline';

const QUAD = SAMPLE_PAGE_QUAD;
const shiftQuad = (offset) => QUAD.map(({ x, y }) => ({ x: x + offset, y }));
const getOutline = (detections) => detections.reduce(updateOutline, INITIAL_OUTLINE).quad;

test('the outline appears on the second agreeing frame', () => {
  expect(getOutline([QUAD])).toBeNull();
  expect(getOutline([shiftQuad(0.3), QUAD])).toBeNull();
  expect(getOutline([QUAD, QUAD])).toEqual(QUAD);
});

test('it outlasts three missed frames, and not four', () => {
  expect(getOutline([QUAD, QUAD, null, null, null])).toEqual(QUAD);
  expect(getOutline([QUAD, QUAD, null, null, null, null])).toBeNull();
});

test('it ignores one outlier, and follows two that agree', () => {
  expect(getOutline([QUAD, QUAD, shiftQuad(0.3)])).toEqual(QUAD);
  expect(getOutline([QUAD, QUAD, shiftQuad(0.3), shiftQuad(0.3)])).toEqual(shiftQuad(0.3));
});

test('it does not twist when the detector starts at another corner', () => {
  expect(getOutline([QUAD, QUAD, [...QUAD.slice(1), QUAD[0]]])).toEqual(QUAD);
});

test('under jitter it never travels further than the detections', () => {
  const jitter = fc.integer({ min: -20, max: 20 }).map((thousandths) => thousandths / 1000);
  const measureTravel = (quads) =>
    quads.slice(1).reduce((sum, quad, index) => sum + Math.abs(quad[0].x - quads[index][0].x), 0);
  fc.assert(
    fc.property(fc.array(jitter, { minLength: 2 }), (offsets) => {
      const detections = [0, ...offsets].map(shiftQuad);
      const outlines = detections.map((_, index) =>
        getOutline([QUAD, ...detections.slice(0, index + 1)]),
      );
      expect(measureTravel(outlines)).toBeLessThanOrEqual(measureTravel(detections));
    }),
  );
});
