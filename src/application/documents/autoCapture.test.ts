import fc from 'fast-check';

import { createPageSignature } from '@/imaging/pageSignature';
import { createSampleFrame, SAMPLE_PAGE_QUAD } from '@dev/fakes/samplePage';
import { SHEET_NAMES } from '@dev/fakes/sampleSheets';

import { updateHold } from './autoCapture';

const FRAME_INTERVAL_MS = 100;

const shiftQuad = (quad, offsetX, offsetY = 0) =>
  quad.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
const createFrame = (sheet, quad = SAMPLE_PAGE_QUAD) => ({
  sheet,
  quad,
  image: createSampleFrame(sheet, quad),
});
const repeatFrame = (frame, frameCount = 15) => Array(frameCount).fill(frame);
const REPORT = createFrame('report');
const NO_PAGE = { ...REPORT, quad: null };

/** Returns the sheets that are captured from `frames`, and the last status. */
function runFrames(frames) {
  const capturedSheets = [];
  let signature = null;
  let result = { hold: null };
  frames.forEach((frame, index) => {
    result = updateHold(result.hold, { ...frame, timeMs: index * FRAME_INTERVAL_MS }, signature);
    if (result.status !== 'complete') return;
    capturedSheets.push(frame.sheet);
    signature = createPageSignature(frame.image, frame.quad);
  });
  return { capturedSheets, status: result.status };
}

test('a page is captured after 0.8 s at rest', () => {
  expect(runFrames(repeatFrame(REPORT, 8)).status).toBe('holding');
  expect(runFrames(repeatFrame(REPORT, 9)).status).toBe('complete');
});

test('a moving page is not captured', () => {
  const frames = Array.from({ length: 20 }, (_, index) =>
    createFrame('report', shiftQuad(SAMPLE_PAGE_QUAD, index * 0.01 - 0.1)),
  );
  expect(runFrames(frames).capturedSheets).toEqual([]);
});

test('a distant page is not captured', () => {
  const quad = SAMPLE_PAGE_QUAD.map(({ x, y }) => ({ x: x / 3, y: y / 3 }));
  expect(runFrames(repeatFrame(createFrame('report', quad)))).toEqual({
    capturedSheets: [],
    status: 'too_far',
  });
});

test('one missed detection does not restart the hold, and a long gap does', () => {
  const runWithGap = (frameCount) =>
    runFrames([...repeatFrame(REPORT, 7), ...repeatFrame(NO_PAGE, frameCount), REPORT]).status;
  expect(runWithGap(1)).toBe('complete');
  expect(runWithGap(5)).toBe('holding');
});

test('a page that is swapped during the hold gets a full hold of its own', () => {
  const frames = [...repeatFrame(REPORT, 7), ...repeatFrame(createFrame('contract3'), 4)];
  expect(runFrames(frames).capturedSheets).toEqual([]);
});

test('a page that leaves the view and returns is not captured again', () => {
  const frames = [REPORT, NO_PAGE, REPORT].flatMap((frame) => repeatFrame(frame, 30));
  expect(runFrames(frames)).toEqual({ capturedSheets: ['report'], status: 'duplicate' });
});

test('a page is not captured again after the phone is turned by 90°', () => {
  const turned = createFrame('report', [...SAMPLE_PAGE_QUAD.slice(1), SAMPLE_PAGE_QUAD[0]]);
  const frames = [...repeatFrame(REPORT), ...repeatFrame({ ...turned, quad: SAMPLE_PAGE_QUAD })];
  expect(runFrames(frames).capturedSheets).toEqual(['report']);
});

test('each new page in the same position is captured once', () => {
  const frames = SHEET_NAMES.flatMap((sheet) => repeatFrame(createFrame(sheet), 20));
  expect(runFrames(frames).capturedSheets).toEqual(SHEET_NAMES);
});

test('wobble, tilt, a change of light and detector error never cause a second capture', () => {
  const createOffsets = (limit) => {
    const offset = fc.integer({ min: -100, max: 100 }).map((percent) => (percent / 100) * limit);
    return fc.array(fc.tuple(offset, offset), { minLength: 4, maxLength: 4 });
  };
  const displaceCorners = (quad, offsets) =>
    quad.map(({ x, y }, index) => ({ x: x + offsets[index][0], y: y + offsets[index][1] }));
  fc.assert(
    fc.property(
      fc.constantFrom(...SHEET_NAMES),
      createOffsets(0.08),
      createOffsets(0.008),
      fc.integer({ min: 50, max: 100 }),
      (sheet, movement, detectorError, brightnessPercent) => {
        const { image, quad } = createFrame(sheet, displaceCorners(SAMPLE_PAGE_QUAD, movement));
        const pixels = image.pixels.map((value, index) => {
          const gradient = 1 - (0.3 * (index % image.width)) / image.width;
          return (value * gradient * brightnessPercent) / 100;
        });
        const moved = {
          sheet,
          image: { ...image, pixels },
          quad: displaceCorners(quad, detectorError),
        };
        const frames = [...repeatFrame(createFrame(sheet), 9), ...repeatFrame(moved, 10)];
        expect(runFrames(frames).capturedSheets).toEqual([sheet]);
      },
    ),
    { numRuns: 30 },
  );
});
