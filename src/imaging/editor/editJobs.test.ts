import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { createGridPhoto } from '@/domain/editor/grid';
import { layOutEdit } from '@/domain/editor/layout';
import { createRecipe } from '@/domain/editor/recipe';
import { limitSize } from '@/domain/geometry';
import { createPhotoMetadata } from '@/domain/photoMetadata';
import { parseJpeg } from '@/export/jpeg';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { createDisplayP3Segment, tagAsDisplayP3 } from '@tests/support/colorProfiles';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import {
  createSolidJpeg,
  decodePixels,
  getMaxDifference,
  imagingContext,
  readPixels,
} from '@tests/support/testImages';

import { runWithDisposal } from '../disposal';
import { decodeImage, renderImage, resizeImage } from '../images';
import { layOutCaption } from './caption';
import { createEditContent, encodeEdit, renderPreviewImage } from './editJobs';
import { recordPreview } from './preview';

const PHOTO_BYTES = new Uint8Array(readFileSync('dev/scenes/coffee.jpg'));
const SOURCE = { id: 'photo', width: 600, height: 400 };
const OPTIONS = {
  watermark: null,
  metadata: createPhotoMetadata({ epochMs: 0, utcOffsetMinutes: 0 }, null),
};
const CROP = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };
const MOVED_PHOTO = { source: SOURCE, zoom: 2, alignment: { x: 0.2, y: 0.9 } };

const EDITS = {
  'a filter with adjustments': {
    filterId: 'cinema',
    filterIntensity: 60,
    brightness: 30,
    saturation: -20,
  },
  'a rotated and straightened crop': {
    quarterTurns: 1,
    straightenDegrees: 7,
    crop: { ...CROP, height: 0.5 },
  },
  'a postcard': { template: 'postcard', caption: 'Greetings' },
  'a stamp': { template: 'stamp', filterId: 'mono' },
  'a grid': {
    template: 'grid',
    contrast: 40,
    gridPhotos: [MOVED_PHOTO, createGridPhoto(SOURCE), MOVED_PHOTO],
  },
};

function createInput(changes, sourceBytes = { photo: PHOTO_BYTES }) {
  return { recipe: { ...createRecipe(SOURCE), ...changes }, sourceBytes, options: OPTIONS };
}

/** Returns the export's pixels before they are encoded. */
function renderPixels(input) {
  return runWithDisposal((track) => {
    const { size, draw } = createEditContent(imagingContext, input, track);
    return readPixels(track(renderImage(imagingContext, size, draw)));
  });
}

function getMeanDifference(first, second) {
  return first.reduce((sum, value, i) => sum + Math.abs(value - second[i]), 0) / first.length;
}

test('neutral settings change no pixel before encoding', () => {
  const { pixels } = renderPixels(createInput({}));
  expect(getMaxDifference(pixels, decodePixels(PHOTO_BYTES).pixels)).toBe(0);
});

test.each([
  ['a crop', { crop: CROP }, [300, 100], (x, y) => [x + 150, y + 200]],
  ['a quarter turn', { quarterTurns: 1 }, [400, 600], (x, y) => [y, 399 - x]],
  [
    'a crop after a half turn',
    { quarterTurns: 2, crop: CROP },
    [300, 100],
    (x, y) => [449 - x, 199 - y],
  ],
])('%s copies pixels without resampling', (_, changes, expectedSize, getSourcePoint) => {
  const [source, output] = [decodePixels(PHOTO_BYTES), renderPixels(createInput(changes))];
  expect([output.width, output.height]).toEqual(expectedSize);
  for (let y = 0; y < output.height; y += 33) {
    for (let x = 0; x < output.width; x += 23) {
      expect(output.getRgb(x, y)).toEqual(source.getRgb(...getSourcePoint(x, y)));
    }
  }
});

test.each([-20, -0.5, 3, 11.5])(
  'straightening by %s° leaves no empty pixel',
  (straightenDegrees) => {
    const input = createInput({ straightenDegrees }, { photo: createSolidJpeg('white', SOURCE) });
    expect(renderPixels(input).pixels.every((value) => value === 255)).toBe(true);
  },
);

test.each(Object.entries(EDITS))(
  'the scaled-down export of %s matches its preview',
  (_, changes) => {
    const input = createInput(changes);
    const size = limitSize(layOutEdit(input.recipe).size, 160);
    const photo = renderPreviewImage(imagingContext, {
      source: SOURCE,
      bytes: PHOTO_BYTES,
      maximumSide: 400,
    });
    const caption = layOutCaption(imagingContext.fonts, input.recipe);
    const picture = isolateWorklet(recordPreview)(input.recipe, size, { photo }, caption);

    const preview = renderImage(imagingContext, size, (canvas) => canvas.drawPicture(picture));
    const exported = decodeImage(isolateWorklet(encodeEdit)(imagingContext, input).bytes);

    const scaled = resizeImage(imagingContext, exported, size);
    expect(getMeanDifference(readPixels(preview).pixels, readPixels(scaled).pixels)).toBeLessThan(
      3,
    );
  },
);

test('the preview image is rendered in an isolated runtime at the requested size', () => {
  const input = { source: SOURCE, bytes: PHOTO_BYTES, maximumSide: 300 };
  const image = isolateWorklet(renderPreviewImage)(imagingContext, input);
  expect([image.width(), image.height()]).toEqual([300, 200]);
});

test.each(['W'.repeat(60), '工'.repeat(60), 'مرحبا שלום Привет 👷', 'Hi'])(
  'the caption %s is drawn inside its box on a narrow postcard',
  (caption) => {
    const changes = { template: 'postcard', crop: { x: 0, y: 0, width: 0.3, height: 1 } };
    const blank = renderPixels(createInput(changes));
    const input = createInput({ ...changes, caption });
    const box = layOutEdit(input.recipe).captionBox;

    const inkPoints = [];
    renderPixels(input).pixels.forEach((value, offset) => {
      if (value === blank.pixels[offset]) return;
      inkPoints.push({ x: (offset >> 2) % blank.width, y: Math.floor(offset / 4 / blank.width) });
    });

    expect(inkPoints.length).toBeGreaterThan(100);
    const isOutside = ({ x, y }) =>
      x < box.x || x >= box.x + box.width || y < box.y || y >= box.y + box.height - 1;
    expect(inkPoints.filter(isOutside)).toEqual([]);
  },
);

test('a single source keeps its colour profile', () => {
  const { bytes } = encodeEdit(
    imagingContext,
    createInput({ brightness: 10 }, { photo: tagAsDisplayP3(PHOTO_BYTES) }),
  );
  expect(parseJpeg(bytes).colorProfileSegments).toEqual([createDisplayP3Segment()]);
});

test('a grid shows one colour alike from an sRGB and a Display P3 source', () => {
  const sourceBytes = {
    srgb: createSolidJpeg('rgb(200, 60, 40)', SOURCE),
    p3: tagAsDisplayP3(createSolidJpeg('rgb(185, 71, 51)', SOURCE)),
  };
  const gridPhotos = ['srgb', 'p3'].map((id) => createGridPhoto({ ...SOURCE, id }));

  const { bytes } = isolateWorklet(encodeEdit)(
    imagingContext,
    createInput({ template: 'grid', gridPhotos }, sourceBytes),
  );

  const { getRgb, width, height } = decodePixels(bytes);
  expect(
    getMaxDifference(getRgb(width / 2, height / 4), getRgb(width / 2, height * 0.75)),
  ).toBeLessThan(4);
  expect(parseJpeg(bytes).colorProfileSegments).toEqual([]);
});

test('a grid disposes each source before it decodes the next', () => {
  const decode = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
  const decodeOriginal = Object.getPrototypeOf(Skia.Image).MakeImageFromEncoded;
  const images = [];
  const liveCounts = [];
  decode.mockImplementation((data) => {
    images.push(decodeOriginal.call(Skia.Image, data));
    liveCounts.push(images.filter((image) => !image.ref.isDeleted()).length);
    return images.at(-1);
  });

  encodeEdit(
    imagingContext,
    createInput({ template: 'grid', gridPhotos: Array(6).fill(MOVED_PHOTO) }),
  );

  decode.mockRestore();
  expect(liveCounts).toEqual([1, 1, 1, 1, 1, 1]);
});

test.each(Object.entries(EDITS))('the export of %s disposes its Skia objects', (_, changes) => {
  const tracker = trackSkiaObjects();
  encodeEdit(imagingContext, createInput(changes));
  tracker.stop();
  // The native mask filter cannot be disposed.
  expect(tracker.listLiveObjects().filter((name) => name !== 'MaskFilter')).toEqual([]);
});
