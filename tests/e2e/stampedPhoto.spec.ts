import exifr from 'exifr';

import { expect, openApp, pressButton, test } from '../support/browser';

/** Returns the library's only photo, and its count of white pixels inside and above the stamp. */
function inspectLibraryPhoto(page) {
  return page.evaluate(async () => {
    const [{ bytes }] = window.jotlensServices.photoLibrary.assets.values();
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    canvas.drawImage(bitmap, 0, 0);
    const countWhitePixels = (y) =>
      canvas.getImageData(40, y, 300, 120).data.filter((value, i) => i % 4 === 2 && value > 245)
        .length;
    return {
      bytes: Array.from(bytes.subarray(0, 4096)),
      whiteCountInStamp: countWhitePixels(bitmap.height - 160),
      whiteCountAboveStamp: countWhitePixels(bitmap.height - 320),
    };
  });
}

test('shutter, Review, Keep and Gallery yield a stamped JPEG', async ({ page }) => {
  await openApp(page, '/', { camera: 'prompt', scene: 'tea-gardens' });

  await pressButton(page, 'Continue');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Keep');
  await pressButton(page, 'Gallery');

  await expect(page.getByText('1 item, all on this phone')).toBeVisible();
  const photo = await inspectLibraryPhoto(page);
  expect(photo.whiteCountInStamp).toBeGreaterThan(photo.whiteCountAboveStamp + 2000);
  expect(await exifr.parse(Buffer.from(photo.bytes))).toHaveProperty('OffsetTimeOriginal');
});
