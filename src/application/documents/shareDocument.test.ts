import { getErrorCode } from '@/domain/errors';
import { readPdf } from '@tests/support/readPdf';
import { createTestContext, getScenario } from '@tests/support/testContext';
import {
  addTestPage,
  createBlankPagePhoto,
  expectOnlyPageFiles,
  SCAN_ID,
} from '@tests/support/testDocuments';

import { deleteAllScans } from '../scans/deleteScans';
import { addPage } from './addPage';
import { renameDocument } from './editDocument';
import { removePage, rotatePage, savePageText } from './editPages';
import { savePageToLibrary, shareDocumentPdf, sharePageImages } from './shareDocument';

const REQUEST = { scanId: SCAN_ID, paperSize: 'letter' };

async function sharePdf(context) {
  await shareDocumentPdf(context, REQUEST);
  const [{ name, bytes }] = context.services.sharing.sharedFiles;
  return { name, ...readPdf(bytes) };
}

test('the PDF waits for a page in progress, and has each page’s image and text', async () => {
  const context = await createTestContext();
  await addTestPage(context, 'contract1');
  getScenario(context).sheet = 'contract2';
  await addPage(context, { scanId: SCAN_ID, imageBytes: createBlankPagePhoto() });
  const { name, pages } = await sharePdf(context);
  expect(name).toBe('Tenancy agreement.pdf');
  expect(pages.map((page) => [page.width, page.imageSizes.length])).toEqual([
    [612, 1],
    [612, 1],
  ]);
  expect(pages[1].text).toMatch(/Rent\s+900\s+Deposit\s+1800/);
});

test('removed text is in neither the layer, the title nor the name, and added text is', async () => {
  const context = await createTestContext();
  const page = await addTestPage(context);
  const text = page.text.replace('Inspection report', 'Отчёт 検査').replace('11 January', 'Monday');
  await savePageText(context, page, text);
  const pdf = await sharePdf(context);
  expect(JSON.stringify(pdf)).not.toMatch(/Inspection|11 January/);
  expect(pdf.pages[0].text.split(/\s+/)).toEqual(text.split(/\s+/));
});

test('cancelling shares nothing and leaves no file', async () => {
  const context = await createTestContext();
  await addTestPage(context);
  await addTestPage(context);
  const controller = new AbortController();
  const onProgress = (completedCount) => completedCount === 1 && controller.abort();
  const sharing = shareDocumentPdf(context, REQUEST, { signal: controller.signal, onProgress });
  expect(await sharing.catch(getErrorCode)).toBe('cancelled');
  expect(context.services.sharing.sharedFiles).toEqual([]);
  await expectOnlyPageFiles(context);
});

test('the earlier image of a page whose adjustment failed is not shared', async () => {
  const context = await createTestContext();
  const page = await addTestPage(context);
  context.services.imageWorker.run = () => Promise.reject(new Error('Simulated render failure.'));
  await rotatePage(context, page);
  await expect(shareDocumentPdf(context, REQUEST)).rejects.toThrow('no current image');
});

test.each([
  ['../a/b', 'a b'],
  ['x'.repeat(80), 'x'.repeat(56)],
])('images of a document titled %s get safe, distinct names', async (title, expectedStem) => {
  const context = await createTestContext();
  const pageIds = [(await addTestPage(context)).id, (await addTestPage(context)).id];
  await renameDocument(context, SCAN_ID, title);
  await sharePageImages(context, { scanId: SCAN_ID, pageIds });
  expect(context.services.sharing.sharedFiles.map(({ name }) => name)).toEqual([
    `${expectedStem} 1.jpg`,
    `${expectedStem} 2.jpg`,
  ]);
});

test.each([
  ['prompt', 'saved', 1],
  ['denied', 'no_access', 0],
])('saving a page with library access "%s" gives %s', async (library, outcome, assetCount) => {
  const context = await createTestContext({ library, ocr: 'empty' });
  const page = await addTestPage(context);
  expect(await savePageToLibrary(context, page.id)).toBe(outcome);
  expect(context.services.photoLibrary.assets.size).toBe(assetCount);
});

test.each([
  ['removing a page', removePage],
  ['clearing the history', deleteAllScans],
])('%s also removes the shared PDF', async (_action, remove) => {
  const context = await createTestContext();
  const page = await addTestPage(context);
  await addTestPage(context);
  await shareDocumentPdf(context, REQUEST);

  await remove(context, page);

  await expectOnlyPageFiles(context);
});

test('each page is written to the PDF before the next is read', async () => {
  const context = await createTestContext();
  for (let index = 0; index < 3; index++) await addTestPage(context);
  const { fileStorage } = context.services;
  const { readBytes } = fileStorage;
  const calls = [];
  fileStorage.readBytes = (path) => calls.push('read') && readBytes(path);
  fileStorage.openWriter = async () => ({ write: async () => calls.push('write'), close() {} });
  context.services.sharing.shareFiles = async () => undefined;

  await shareDocumentPdf(context, REQUEST);

  expect(calls.join(' ')).toMatch(/^(write )*(read( write)+ ?){3}$/);
});
