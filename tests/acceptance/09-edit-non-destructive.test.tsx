import { screen } from 'expo-router/testing-library';

import { findCapture } from '@/data/captureRepository';
import { editTable } from '@/data/editRepository';

import { dragSlider } from '../support/editorControls';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, takePhoto } from '../support/testContext';
import { createSolidJpeg, decodePixels } from '../support/testImages';

test('a filtered and brightened edit is a second item, and the original is unchanged', async () => {
  const context = await createTestContext();
  const { readBytes } = context.services.fileStorage;
  const original = await takePhoto(context, {
    bytes: createSolidJpeg('rgb(160, 80, 40)'),
    preset: null,
    status: 'kept',
  });
  const originalBytes = (await readBytes(original.localUri)).slice();
  await renderApp(context, '/gallery');

  await pressControl(/^Photo, /);
  await pressControl('Edit');
  await pressControl('Mono', 'radio');
  await pressControl('Adjust', 'tab');
  await dragSlider('Brightness', [10, 20, 30]);
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByText('2 items, all on this phone')).toBeOnTheScreen();
  expect(await readBytes(original.localUri)).toEqual(originalBytes);
  const [edit] = await editTable.select(context.database);
  expect(edit).toMatchObject({ sourceCaptureIds: [original.id], filterId: 'mono', brightness: 30 });
  const output = await findCapture(context.database, edit.outputCaptureId);
  const { width, height, getRgb } = decodePixels(await readBytes(output.localUri));
  expect([width, height]).toEqual([original.width, original.height]);
  // The source's luma is 99, which Mono maps to 97 and the brightness to 117.
  expect(getRgb(width / 2, height / 2)).toEqual(Array(3).fill(expect.closeTo(117, -0.7)));
});
