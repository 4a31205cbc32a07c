import { Skia } from '@shopify/react-native-skia';

import { drawPersonScene } from '@tests/support/portraitScenes';
import { fillRect, getMaxDifference, imagingContext, readPixels } from '@tests/support/testImages';

import { runWithDisposal } from '../disposal';
import { renderImage } from '../images';
import { GRID_SIZE } from './fuseViews';
import { blurBackground, drawBackground } from './lensBlur';
import { createMatte, drawPerson } from './matte';

const SIZE = { width: 400, height: 64 };
const PERSON = { x: 40, y: 0, width: 40, height: 64 };
const REGION = { x: 0, y: 0, width: 0.3, height: 1 };

/** Like the model's output: soft over 6 pixels, with its edges `offset` pixels too far right. */
function createMask(offset) {
  const pixels = new Uint8Array(GRID_SIZE.width * GRID_SIZE.height * 4).map((_, index) => {
    const x = (((index >> 2) % GRID_SIZE.width) + 0.5) * (120 / GRID_SIZE.width) - offset;
    const depth = Math.min(x - PERSON.x, PERSON.x + PERSON.width - x);
    return index % 4 === 3 ? 255 : 255 * Math.min(1, Math.max(0, 0.5 + depth / 6));
  });
  return { region: REGION, pixels };
}

function renderScene(drawScene, blur, maskOffset = 0) {
  return runWithDisposal((track) => {
    const photo = track(renderImage(imagingContext, SIZE, drawScene));
    const matte = createMatte(imagingContext, photo, createMask(maskOffset), track);
    const blurred = track(blurBackground(imagingContext, photo, matte, blur));
    const portrait = renderImage(imagingContext, SIZE, (canvas) => {
      drawBackground(canvas, photo, blurred);
      drawPerson(canvas, photo, matte);
    });
    return { original: readPixels(photo), portrait: readPixels(track(portrait)) };
  });
}

function readRow(image, channel, startX, endX) {
  return Array.from({ length: endX - startX }, (_, x) => image.getRgb(startX + x, 32)[channel]);
}

describe('with a mask that is 2 pixels off', () => {
  const { original, portrait } = renderScene(
    (canvas) => drawPersonScene(canvas, SIZE, PERSON),
    'high',
    2,
  );

  test('the person stays sharp up to their outline', () => {
    const difference = getMaxDifference(readRow(portrait, 1, 40, 80), readRow(original, 1, 40, 80));

    expect(difference).toBeLessThanOrEqual(8);
  });

  test('the background is blurred up to the outline', () => {
    const green = [...readRow(portrait, 1, 20, 40), ...readRow(portrait, 1, 80, 100)];

    expect(Math.max(...green) - Math.min(...green)).toBeLessThan(25);
  });

  test('the colour of the person does not bleed into the background', () => {
    const red = [...readRow(portrait, 0, 20, 40), ...readRow(portrait, 0, 80, 100)];

    expect(Math.max(...red)).toBeLessThanOrEqual(4);
  });
});

describe('a point light', () => {
  const drawLight = (canvas) => {
    canvas.clear(Skia.Color('black'));
    fillRect(canvas, { x: 298, y: 30, width: 4, height: 4 }, 'white');
  };
  const [low, medium, high] = ['low', 'medium', 'high'].map(
    (blur) => renderScene(drawLight, blur).portrait,
  );

  test('becomes an even, round disc', () => {
    const center = high.getRgb(300, 32)[0];

    expect(high.getRgb(306, 32)[0]).toBeGreaterThan(0.9 * center);
    expect(high.getRgb(310, 42)[0]).toBeLessThan(0.1 * center);
  });

  test('stays brighter than the mean of the encoded values, which is 14', () => {
    expect(high.getRgb(300, 32)[0]).toBeGreaterThan(60);
  });

  test('grows with the blur strength', () => {
    const diameters = [low, medium, high].map(
      (image) => readRow(image, 0, 280, 320).filter((level) => level > 30).length,
    );

    expect(diameters[1]).toBeGreaterThan(diameters[0] + 2);
    expect(diameters[2]).toBeGreaterThan(diameters[1] + 2);
  });
});
