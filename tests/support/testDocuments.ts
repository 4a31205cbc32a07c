import { addPage } from '@/application/documents/addPage';
import { waitForProcessing } from '@/application/documents/processPages';
import { findPage, listPages } from '@/data/scanPageRepository';
import { getPagePaths } from '@/domain/documents/page';

import { getScenario, listFilePaths } from './testContext';
import { createSolidJpeg } from './testImages';

export const SCAN_ID = 'document';

/** The sample sheet `report` in reading order, with its wrapped lines joined. */
export const REPORT_TEXT = `Inspection report

The north facade was checked on 11 January.
Two anchor points need new bolts before the scaffold is loaded. Drainage is clear and the access gate locks correctly.

The roof membrane shows no damage. Gutters on the east side were cleaned during the visit.

The next visit is planned for 25 January.`;

export const createBlankPagePhoto = () => createSolidJpeg('gray', { width: 48, height: 64 });

export async function readProcessedPage(context, pageId) {
  await waitForProcessing(context, pageId);
  return findPage(context.database, pageId);
}

/** Adds a small page that the fake recognizer reads as `sheet`, and returns it once processed. */
export async function addTestPage(context, sheet = 'report', request = {}) {
  getScenario(context).sheet = sheet;
  const { pageId } = await addPage(context, {
    scanId: SCAN_ID,
    imageBytes: createBlankPagePhoto(),
    ...request,
  });
  return readProcessedPage(context, pageId);
}

export async function expectOnlyPageFiles(context) {
  const pages = await listPages(context.database, SCAN_ID);
  expect(listFilePaths(context)).toEqual(pages.flatMap(getPagePaths).sort());
}
