import { createJpeg, fillRect } from './testImages';

/** Fills `rect` with vertical stripes, each two pixels wide. */
function drawStripes(canvas, rect, colors) {
  for (let offset = 0; offset < rect.width; offset += 2) {
    fillRect(canvas, { ...rect, x: rect.x + offset, width: 2 }, colors[(offset / 2) % 2]);
  }
}

/** Draws a striped red "person" in `personRect` on a striped background that holds no red. */
export function drawPersonScene(canvas, size, personRect) {
  drawStripes(canvas, { x: 0, y: 0, ...size }, ['rgb(0, 60, 120)', 'rgb(0, 140, 120)']);
  drawStripes(canvas, personRect, ['rgb(240, 0, 0)', 'rgb(240, 60, 0)']);
}

export function createPersonJpeg(size, personRect) {
  return createJpeg(size, (canvas) => drawPersonScene(canvas, size, personRect));
}

/** A model that, unlike the scripted fake, depends on its input: red pixels are the person. */
export async function segmentRedPixels(rgb) {
  return new Float32Array(rgb.length / 3).map((_, index) => (rgb[index * 3] > 0.47 ? 1 : 0));
}
