import { fireEvent, screen } from 'expo-router/testing-library';

import { findCapture, countCaptures } from '@/data/captureRepository';
import { editTable } from '@/data/editRepository';
import { getLocalTime } from '@/domain/time';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, takePhoto } from '../support/testContext';
import { createSolidJpeg, decodePixels, getMaxDifference } from '../support/testImages';

const COLORS = [
  [220, 30, 30],
  [30, 180, 60],
  [30, 60, 220],
  [240, 200, 20],
];

test('Grid 4 saves one new image with each photo in its cell of a 2 × 2 layout', async () => {
  const context = await createTestContext();
  const ids = [];
  for (const [index, color] of COLORS.entries()) {
    const bytes = createSolidJpeg(`rgb(${color})`, { width: 150, height: 200 });
    const time = getLocalTime(Date.now() - index * 60_000);
    ids.push((await takePhoto(context, { bytes, time, preset: null, status: 'kept' })).id);
  }
  await renderApp(context, `/editor?id=${ids[0]}`);

  await pressControl('Templates', 'tab');
  await pressControl('Grid 4', 'radio');
  for (const index of [1, 2, 3]) fireEvent.press(screen.getAllByRole('checkbox')[index]);
  await pressControl('Make grid');
  await pressControl('Save');

  expect(await countCaptures(context.database, 'kept')).toBe(5);
  const [edit] = await editTable.select(context.database);
  expect(edit).toMatchObject({ template: 'grid', sourceCaptureIds: ids });
  const output = await findCapture(context.database, edit.outputCaptureId);
  const { width, height, getRgb } = decodePixels(
    await context.services.fileStorage.readBytes(output.localUri),
  );
  for (const [index, color] of COLORS.entries()) {
    for (const offset of [0.1, 0.5, 0.9]) {
      const x = (((index % 2) + offset) * width) / 2;
      const y = ((Math.floor(index / 2) + offset) * height) / 2;
      expect(getMaxDifference(getRgb(x, y), color)).toBeLessThan(6);
    }
  }
});
