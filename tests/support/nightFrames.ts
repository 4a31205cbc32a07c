import { createRgbaImage, readRgbaPixels } from '@/imaging/images';

// In Jest, each lookup of a global costs more than the call itself.
const { floor, imul, sin } = Math;

export const FRAME_SIZE = { width: 128, height: 96 };

/** Returns a repeatable value from 0 to 1 for the integers `keys`. */
function hashKeys(...keys) {
  let hash = 0x9e3779b9;
  for (const key of keys) {
    hash = imul(hash ^ key, 0x85ebca6b);
    hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Returns a function from a position to a grey level: a dark texture without repetition. */
export function createTexture(seed, { mean = 70, amplitude = 9 } = {}) {
  const waves = Array.from({ length: 16 }, (_, index) => {
    const frequency = 0.04 * 1.22 ** index;
    const angle = 2 * Math.PI * hashKeys(seed, index, 0);
    return [frequency * Math.cos(angle), frequency * Math.sin(angle), 7 * hashKeys(seed, index, 1)];
  });
  return (x, y) =>
    waves.reduce((sum, [u, v, phase]) => sum + amplitude * sin(u * x + v * y + phase), mean);
}

/** Returns `scene` as a camera sees it after a rotation about the centre and a shift. */
export function moveScene(scene, { x: shiftX = 0, y: shiftY = 0, degrees = 0 }) {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [centerX, centerY] = [FRAME_SIZE.width / 2, FRAME_SIZE.height / 2];
  return (x, y) =>
    scene(
      centerX + cosine * (x - centerX) - sine * (y - centerY) - shiftX,
      centerY + sine * (x - centerX) + cosine * (y - centerY) - shiftY,
    );
}

export function blurScene(scene) {
  return (x, y) => [-3, -2, -1, 0, 1, 2, 3].reduce((sum, d) => sum + scene(x + d, y + d), 0) / 7;
}

/** Returns `scene` with `subject`, a texture that moves with it, covering `rect`. */
export function addSubject(scene, subject, rect) {
  return (x, y) =>
    x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height
      ? subject(x - rect.x, y - rect.y)
      : scene(x, y);
}

/** `noise` is the standard deviation, in levels, of the independent noise in each channel. */
export function createFrame(scene, { noise = 0, seed = 0, size = FRAME_SIZE } = {}) {
  const pixels = new Uint8ClampedArray(size.width * size.height * 4).fill(255);
  for (let index = 0; index < size.width * size.height; index++) {
    const level = scene((index % size.width) + 0.5, floor(index / size.width) + 0.5);
    for (let offset = index * 4; offset < index * 4 + 3; offset++) {
      const sum = hashKeys(seed, offset, 0) + hashKeys(seed, offset, 1) + hashKeys(seed, offset, 2);
      pixels[offset] = level + noise * 2 * (sum - 1.5);
    }
  }
  return createRgbaImage(new Uint8Array(pixels.buffer), size);
}

/** Returns the root mean square difference in levels between `image` and `scene` within `rect`. */
export function measureError(image, scene, rect = { x: 20, y: 16, width: 88, height: 64 }) {
  const pixels = readRgbaPixels(image);
  let sum = 0;
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    for (let x = rect.x; x < rect.x + rect.width; x++) {
      sum += (pixels[(y * image.width() + x) * 4 + 1] - scene(x + 0.5, y + 0.5)) ** 2;
    }
  }
  return Math.sqrt(sum / (rect.width * rect.height));
}
