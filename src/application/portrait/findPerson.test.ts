import { GRID_SIZE } from '@/imaging/portrait/fuseViews';
import { prepareFirstPass } from '@/imaging/portrait/segmentationPasses';
import { createPersonJpeg, segmentRedPixels } from '@tests/support/portraitScenes';
import { imagingContext } from '@tests/support/testImages';

import { findPerson } from './findPerson';

const SIZE = { width: 400, height: 300 };
const PERSON = { x: 280, y: 120, width: 40, height: 100 };
const imageWorker = { run: async (job, input) => job(imagingContext, input) };

function findPersonWithModel(segment, personRect = PERSON) {
  const still = { type: 'jpeg', bytes: createPersonJpeg(SIZE, personRect), needsMirroring: false };
  return findPerson(imageWorker, segment, prepareFirstPass(imagingContext, still));
}

/** Replaces the outputs of the runs in `runIndexes`, counted from 0, with `probability`. */
function createFailingModel(runIndexes, probability) {
  let runIndex = 0;
  return async (rgb) => {
    const output = await segmentRedPixels(rgb);
    return runIndexes.includes(runIndex++) ? output.fill(probability) : output;
  };
}

const getCoverage = (output) => output.reduce((sum, value) => sum + value) / output.length;

function getMaskArea({ region, pixels }) {
  const coverage = getCoverage(Array.from(pixels.filter((_, index) => index % 4 === 0))) / 255;
  return coverage * region.width * SIZE.width * region.height * SIZE.height;
}

test('the second pass shows the model a small person enlarged', async () => {
  const segment = jest.fn(segmentRedPixels);

  await findPersonWithModel(segment);

  const [first, second] = await Promise.all(segment.mock.results.map(({ value }) => value));
  expect(getCoverage(first)).toBeLessThan(0.04);
  expect(getCoverage(second)).toBeGreaterThan(0.5);
});

test('the mask covers the area of the person', async () => {
  const mask = await findPersonWithModel(segmentRedPixels);

  expect(mask.pixels).toHaveLength(GRID_SIZE.width * GRID_SIZE.height * 4);
  expect(getMaskArea(mask) / (PERSON.width * PERSON.height)).toBeCloseTo(1, 1);
});

test('mirrored views are mirrored back', async () => {
  const { pixels } = await findPersonWithModel(segmentRedPixels, { ...PERSON, x: 0 });

  const rowOffset = (GRID_SIZE.height / 2) * GRID_SIZE.width * 4;
  expect([pixels[rowOffset], pixels[rowOffset + 250 * 4]]).toEqual([255, 0]);
});

test('lower views that miss the person are ignored', async () => {
  const mask = await findPersonWithModel(createFailingModel([5, 6], 0));

  expect(getMaskArea(mask) / (PERSON.width * PERSON.height)).toBeCloseTo(1, 1);
});

test('a detection that the mirrored view does not confirm is no person', async () => {
  expect(await findPersonWithModel(createFailingModel([2, 4, 6], 0))).toBeNull();
});

test('an uncertain detection is no person', async () => {
  expect(await findPersonWithModel(async () => new Float32Array(256 * 256).fill(0.7))).toBeNull();
});

test('without a person the model runs only once', async () => {
  const segment = jest.fn(createFailingModel([0], 0));

  expect(await findPersonWithModel(segment)).toBeNull();
  expect(segment).toHaveBeenCalledTimes(1);
});
