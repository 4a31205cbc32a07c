import { expect, openApp, pressButton, test, waitForSharedFiles } from '../support/browser';
import { readPdf } from '../support/readPdf';

const CHECK_IN_COUNT = 60;
const NOTE = 'Site A · north facade';

// A zone in which it is about noon, so that all the photos are taken on one day.
const hoursWest = new Date().getUTCHours() - 12;
test.use({ timezoneId: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}` });

test('60 check-ins are taken and sent as one report, five taps after the last shot', async ({
  page,
}) => {
  test.slow();
  await openApp(page, '/settings');
  await page.getByRole('switch', { name: 'Preview before saving' }).click();
  await pressButton(page, /^Watermark presets/);
  await page.getByRole('switch', { name: 'Place' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Camera' }).click();
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await pressButton(page, 'Done');

  for (let count = 1; count <= CHECK_IN_COUNT; count++) {
    await pressButton(page, 'Take photo');
    await page.waitForFunction(
      (size) => window.jotlensServices.photoLibrary.assets.size === size,
      count,
    );
  }
  await pressButton(page, 'Gallery');
  await pressButton(page, 'Select');
  await pressButton(page, /^Select all/);
  await pressButton(page, 'Share');
  await pressButton(page, /^Check-in report/);

  const [report] = await waitForSharedFiles(page);
  const text = readPdf(report.bytes)
    .pages.map((reportPage) => reportPage.text)
    .join('\n');
  expect(text.split(NOTE)).toHaveLength(CHECK_IN_COUNT + 1);
  expect(text.split('41.89021, 12.49223')).toHaveLength(CHECK_IN_COUNT + 1);
});
