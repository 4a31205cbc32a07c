import { createHash } from 'node:crypto';

import { createPhotoMetadata } from '@/domain/photoMetadata';
import { createExifSegment } from '@/export/exif';
import { assembleJpeg, parseJpeg } from '@/export/jpeg';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import { isolateWorklet } from '@tests/support/isolateWorklet';
import { createSolidJpeg, decodePixels, imagingContext } from '@tests/support/testImages';

import { createRgbaImage, encodeJpeg } from '../images';
import { renderReportPhoto } from './renderReportPhoto';
import { renderTextPanel } from './renderTextPanel';

const MAX_PHOTO_BYTE_COUNT = 140_000;

/** Runs `job` as the image worker does, and checks that it disposes every Skia object. */
function runJob(job, input) {
  const tracker = trackSkiaObjects();
  const output = isolateWorklet(job)(imagingContext, input);
  tracker.stop();
  expect(tracker.listLiveObjects()).toEqual([]);
  return output;
}

const renderPhoto = (jpegBytes) =>
  runJob(renderReportPhoto, { jpegBytes, maximumByteCount: MAX_PHOTO_BYTE_COUNT });

const renderText = (text) =>
  runJob(renderTextPanel, {
    width: 100,
    paragraphs: [{ text, fontSize: 11, fontWeight: 500, color: 'black', marginTop: 0 }],
  });

test('a photo is made upright and keeps only its colour profile', () => {
  const metadata = createPhotoMetadata({ epochMs: 0, utcOffsetMinutes: 0 }, null);
  const profile = Uint8Array.from(Buffer.from('\xff\xe2\x00\x12ICC_PROFILE\0\x01\x01P3', 'latin1'));
  const parts = parseJpeg(createSolidJpeg('red', { width: 80, height: 60 }));
  const source = assembleJpeg(
    [createExifSegment(metadata, 6, parts), profile],
    parts.imageSegments,
  );
  expect(parseJpeg(renderPhoto(source).bytes)).toMatchObject({
    size: { width: 60, height: 80 },
    exifSegment: null,
    colorProfileSegments: [profile],
  });
});

test('even noise stays within the size budget', () => {
  const size = { width: 1280, height: 1280 };
  const noise = createHash('shake128', { outputLength: 1280 * 1280 * 4 }).digest();
  const image = createRgbaImage(Uint8Array.from(noise), size);
  const { bytes } = renderPhoto(encodeJpeg(image, 80));
  image.dispose();
  expect(bytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTE_COUNT);
});

test('wrapped lines hold the whole text and lie inside the panel', () => {
  const text = `Müller 👷 ${'工地 Москва '.repeat(6)}${'W'.repeat(30)}`;
  const { lines, size } = renderText(text);
  expect(lines.map((line) => line.text).join('')).toBe(text);
  expect(lines.every((line) => line.text.length > 0 && line.text.length < 25)).toBe(true);
  for (const { rect } of lines) {
    expect(rect.x + rect.width).toBeLessThanOrEqual(size.width);
    expect(rect.y + rect.height).toBeLessThanOrEqual(size.height + 0.5);
  }
});

test.each([
  ['工', '地'],
  ['م', 'ق'],
  ['א', 'ש'],
  ['👷', '🚧'],
])('%s and %s are drawn as distinct glyphs, not as placeholders', (first, second) => {
  const [firstPixels, secondPixels] = [first, second].map((text) =>
    Buffer.from(decodePixels(renderText(text).bytes).pixels),
  );
  expect(firstPixels.equals(secondPixels)).toBe(false);
});
