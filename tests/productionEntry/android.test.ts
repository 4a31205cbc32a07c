import { EXPECTED_IMAGES, keepPhoto } from './keepPhoto';

test('the production entry stores a kept photo and adds it to the library on Android', async () => {
  expect(await keepPhoto('android')).toEqual({
    images: EXPECTED_IMAGES,
    assetIds: ['content://media/external/images/media/0'],
  });
});
