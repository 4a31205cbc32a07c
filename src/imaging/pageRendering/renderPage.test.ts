import exifr from 'exifr';

import { PAGE_LOOKS } from '@/domain/pageLook';
import { createPagePhoto, projectSheet, TILTED_QUAD } from '@dev/fixtures/pagePhoto';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import { decodePixels, getMaxDifference, imagingContext } from '@tests/support/testImages';

import { renderPage } from './renderPage';

const SIZE = { width: 360, height: 480 };
const RED_PICTURE = { x: 0.1, y: 0.72, width: 0.3, height: 0.2, color: '#c83228' };
const GREY_PICTURE = { x: 0.6, y: 0.72, width: 0.3, height: 0.2, color: '#909090' };
const SHADOW = { x: 0.55, y: 0, width: 0.45, height: 1, color: 'rgba(0, 0, 0, 0.45)' };
const INK_POINT = [0.14, 0.103];
const WHITE = [255, 255, 255];

function createRequest(photoOptions = {}, overrides = {}) {
  const imageBytes = createPagePhoto(imagingContext, { size: SIZE, ...photoOptions });
  const quad = photoOptions.quad ?? TILTED_QUAD;
  return { imageBytes, quad, look: 'auto', quarterTurns: 0, ...overrides };
}

function renderSample(photoOptions, overrides) {
  const page = renderPage(imagingContext, createRequest(photoOptions, overrides));
  const { getRgb, width, height } = decodePixels(page.bytes);
  return { ...page, getColor: (x, y) => getRgb(x * width, y * height) };
}

test('a tilted A4 sheet gets its true aspect ratio', () => {
  const pose = { pitch: 0.7, yaw: 0.2, roll: 0.1, focalLength: 0.8 };

  const page = renderSample({ quad: projectSheet(210 / 297, pose, SIZE) }, { look: 'original' });

  expect(page.width / page.height).toBeCloseTo(210 / 297, 2);
});

test('original keeps the colour of the paper up to the corners', () => {
  const page = renderSample({ paperColor: 'rgb(220, 210, 180)' }, { look: 'original' });

  expect(getMaxDifference(page.getColor(0.03, 0.03), [220, 210, 180])).toBeLessThan(8);
  expect(getMaxDifference(page.getColor(0.97, 0.97), [220, 210, 180])).toBeLessThan(8);
});

test('auto makes tinted paper white, in and out of a shadow, and keeps the ink dark', () => {
  const page = renderSample({ paperColor: '#dcd2b4', foreground: [SHADOW] });

  expect(getMaxDifference(page.getColor(0.2, 0.85), WHITE)).toBeLessThan(4);
  expect(getMaxDifference(page.getColor(0.85, 0.85), WHITE)).toBeLessThan(4);
  expect(page.getColor(...INK_POINT)[1]).toBeLessThan(140);
});

test('auto keeps coloured and grey pictures', () => {
  const page = renderSample({ pictures: [RED_PICTURE, GREY_PICTURE] });

  expect(getMaxDifference(page.getColor(0.25, 0.82), [200, 50, 40])).toBeLessThan(35);
  expect(getMaxDifference(page.getColor(0.75, 0.82), [144, 144, 144])).toBeLessThan(30);
});

test.each(['#303030', '#1c3f94'])('auto keeps white print on a %s page legible', (paperColor) => {
  const page = renderSample({ paperColor, inkColor: 'white', deskColor: '#cccccc' });

  expect(page.getColor(...INK_POINT)[0] - page.getColor(0.5, 0.85)[0]).toBeGreaterThan(80);
});

test('greyscale turns a colour into a midtone', () => {
  const color = renderSample({ pictures: [RED_PICTURE] }, { look: 'greyscale' }).getColor(
    0.25,
    0.82,
  );

  expect(getMaxDifference(color, [color[0], color[0], color[0]])).toBeLessThan(3);
  expect(color[0]).toBeGreaterThan(50);
  expect(color[0]).toBeLessThan(150);
});

test('blackAndWhite makes a midtone black and shadowed paper white', () => {
  const options = { pictures: [RED_PICTURE], foreground: [SHADOW] };

  const page = renderSample(options, { look: 'blackAndWhite' });

  expect(getMaxDifference(page.getColor(0.25, 0.82), [0, 0, 0])).toBeLessThan(4);
  expect(getMaxDifference(page.getColor(0.85, 0.85), WHITE)).toBeLessThan(4);
});

test.each([
  [1, 0.18, 0.25],
  [2, 0.75, 0.18],
  [3, 0.82, 0.75],
  [-1, 0.82, 0.75],
  [4, 0.25, 0.82],
])('quarterTurns %i moves the bottom left picture to %f, %f', (quarterTurns, x, y) => {
  const page = renderSample({ pictures: [RED_PICTURE] }, { look: 'original', quarterTurns });

  expect(getMaxDifference(page.getColor(x, y), [200, 50, 40])).toBeLessThan(8);
  expect(page.width > page.height).toBe(quarterTurns % 2 !== 0);
});

test('the thumbnail is at most 480 pixels, and neither image has metadata', async () => {
  const page = renderSample({ size: { width: 600, height: 800 } }, { look: 'original' });

  expect(decodePixels(page.thumbnailBytes).height).toBe(480);
  expect(await exifr.parse(page.bytes, { icc: true })).toBeUndefined();
  expect(await exifr.parse(page.thumbnailBytes, { icc: true })).toBeUndefined();
});

test('a quad of less than a pixel still gives an image', () => {
  const quad = TILTED_QUAD.map(({ x, y }) => ({ x: 0.5 + x / 1000, y: 0.5 + y / 1000 }));

  expect(renderSample({}, { quad })).toMatchObject({ width: 1, height: 1 });
});

test.each([
  [{ quad: [...TILTED_QUAD].reverse() }, 'quad must be convex'],
  [{ imageBytes: new Uint8Array(20) }, '[corrupt_image]'],
])('invalid request %# is refused', (overrides, message) => {
  expect(() => renderPage(imagingContext, createRequest({}, overrides))).toThrow(message);
});

test.each(PAGE_LOOKS)('%s renders the same in an isolated context', (look) => {
  const request = createRequest({ size: { width: 120, height: 160 } }, { look });

  expect(isolateWorklet(renderPage)(imagingContext, request).bytes).toEqual(
    renderPage(imagingContext, request).bytes,
  );
});

test('every Skia object is disposed', () => {
  const request = createRequest();
  const tracker = trackSkiaObjects();

  renderPage(imagingContext, request);

  tracker.stop();
  expect(tracker.listLiveObjects()).toEqual([]);
});
