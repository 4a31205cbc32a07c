import { screen } from 'expo-router/testing-library';

import { listCapturesByStatus } from '@/data/captureRepository';

import { pressControl, renderApp } from '../support/renderApp';
import { countPixelsDifferingFromStamp } from '../support/stampAssertions';
import { createTestContext } from '../support/testContext';

test('a first photo that is kept is in the Gallery and the photo library', async () => {
  const context = await createTestContext({ camera: 'prompt' });
  await renderApp(context);

  await pressControl('Continue');
  await pressControl('Watermark', 'switch');
  await pressControl('Take photo');
  await pressControl('Keep');
  await pressControl('Gallery');

  expect(screen.getByText('1 item, all on this phone')).toBeOnTheScreen();
  const [capture] = await listCapturesByStatus(context.database, 'kept');
  expect(await countPixelsDifferingFromStamp(context, capture, null)).toBe(0);
  expect(context.services.photoLibrary.assets.get(capture.libraryAssetId).bytes).toEqual(
    await context.services.fileStorage.readBytes(capture.localUri),
  );
});
