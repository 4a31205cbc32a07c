import fc from 'fast-check';

import { getClipDurationMs, selectClipRanges } from './motionClip';

const createSegment = (path, startEpochMs, durationMs, size = { width: 3, height: 4 }) => ({
  path,
  startEpochMs,
  durationMs,
  ...size,
});

test('a shutter inside a segment takes 1.5 s on each side', () => {
  expect(selectClipRanges([createSegment('a', 1000, 8000)], 5000)).toEqual([
    { path: 'a', startMs: 2500, endMs: 5500 },
  ]);
});

test('a shutter just after a boundary takes the end of the previous segment', () => {
  const segments = [createSegment('a', 0, 8000), createSegment('b', 8100, 1700)];

  expect(selectClipRanges(segments, 8300)).toEqual([
    { path: 'a', startMs: 6800, endMs: 8000 },
    { path: 'b', startMs: 0, endMs: 1700 },
  ]);
});

test('a shutter just after the camera opens starts at the first frame', () => {
  expect(selectClipRanges([createSegment('a', 1000, 1700)], 1200)).toEqual([
    { path: 'a', startMs: 0, endMs: 1700 },
  ]);
});

test('a segment in another orientation is left out', () => {
  const segments = [
    createSegment('a', 0, 8000, { width: 4, height: 3 }),
    createSegment('b', 8000, 2000),
  ];

  expect(selectClipRanges(segments, 8300).map((range) => range.path)).toEqual(['b']);
});

test.each([[[]], [[createSegment('a', 0, 300)]]])(
  'too little footage gives no clip',
  (segments) => {
    expect(selectClipRanges(segments, 200)).toEqual([]);
  },
);

test('ranges lie within their segments and total at most 3 s', () => {
  const spans = fc.array(fc.record({ gapMs: fc.nat(400), durationMs: fc.nat(9000) }), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(spans, fc.nat(30_000), (spanList, shutterEpochMs) => {
      let endEpochMs = 0;
      const segments = spanList.map(({ gapMs, durationMs }, index) => {
        endEpochMs += gapMs + durationMs;
        return createSegment(index, endEpochMs - durationMs, durationMs);
      });

      const ranges = selectClipRanges(segments, shutterEpochMs);

      expect(getClipDurationMs(ranges)).toBeLessThanOrEqual(3000);
      for (const { path, startMs, endMs } of ranges) {
        expect(0 <= startMs && startMs < endMs && endMs <= segments[path].durationMs).toBe(true);
      }
    }),
  );
});
