import { EXPECTED_IMAGES, keepPhoto } from './keepPhoto';

test('the production entry stores a kept photo and adds it to the library on iOS', async () => {
  expect(await keepPhoto('ios')).toEqual({
    images: EXPECTED_IMAGES,
    assetIds: ['ph://0'],
  });
});
