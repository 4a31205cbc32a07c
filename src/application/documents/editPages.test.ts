import { listPages } from '@/data/scanPageRepository';
import { WHOLE_IMAGE_QUAD } from '@/domain/documents/page';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  relaunchApp,
} from '@tests/support/testContext';
import {
  addTestPage,
  expectOnlyPageFiles,
  readProcessedPage,
  REPORT_TEXT,
  SCAN_ID,
} from '@tests/support/testDocuments';
import { listScanTitles } from '@tests/support/testScans';

import { deleteScan } from '../scans/deleteScans';
import { renameDocument } from './editDocument';
import {
  movePage,
  removePage,
  retryPage,
  rotatePage,
  savePageText,
  setDocumentScript,
  setPageCorners,
  setPageLook,
} from './editPages';

let context;
let page;

beforeEach(async () => {
  context = await createTestContext();
  page = await addTestPage(context);
});

test('rotating writes a new image, removes the old one and recognizes the text again', async () => {
  await savePageText(context, page, 'Edited');
  await rotatePage(context, page);
  const { image, text, isTextEdited } = await readProcessedPage(context, page.id);
  expect(image).toMatchObject({ width: page.image.height, height: page.image.width });
  expect(image.uri).not.toBe(page.image.uri);
  expect([text, isTextEdited]).toEqual([REPORT_TEXT, false]);
  await expectOnlyPageFiles(context);
});

test('two quick rotations give a half turn and leave no orphan', async () => {
  await Promise.all([rotatePage(context, page), rotatePage(context, page)]);
  expect(await readProcessedPage(context, page.id)).toMatchObject({
    quarterTurns: 2,
    status: 'ready',
    image: { width: page.image.width },
  });
  await expectOnlyPageFiles(context);
});

test('text from before a crop is gone even if recognition then fails', async () => {
  getScenario(context).ocr = 'error';
  await setPageCorners(context, page, WHOLE_IMAGE_QUAD);
  expect((await readProcessedPage(context, page.id)).text).toBe('');
  expect(await listScanTitles(context, { query: 'facade' })).toEqual([]);
});

test.each([
  ['another look', () => setPageLook(context, page, 'greyscale')],
  ['a retry', () => retryPage(context, page)],
])('%s keeps edited text', async (_, changePage) => {
  await savePageText(context, page, 'Edited\0text');
  await changePage();
  expect(await readProcessedPage(context, page.id)).toMatchObject({
    status: 'ready',
    text: 'Edited\0text',
  });
});

test('a script applies to every page and to later ones', async () => {
  await addTestPage(context);
  const recognize = jest.spyOn(context.services.textRecognizer, 'recognize');
  await setDocumentScript(context, SCAN_ID, 'korean');
  await addTestPage(context);
  expect(recognize.mock.calls.map(([, script]) => script)).toEqual(Array(3).fill('korean'));
});

test('the search and the title follow edited text', async () => {
  await savePageText(context, page, 'Prüfbericht\nMüller');
  expect(await listScanTitles(context, { query: 'muller' })).toEqual(['Prüfbericht']);
  expect(await listScanTitles(context, { query: 'inspection' })).toEqual([]);
});

test('a title of the user’s own stays until it is cleared', async () => {
  await renameDocument(context, SCAN_ID, ' Site  A ');
  await savePageText(context, page, 'New heading');
  expect(await listScanTitles(context)).toEqual(['Site A']);
  await renameDocument(context, SCAN_ID, ' ');
  expect(await listScanTitles(context)).toEqual(['New heading']);
});

test('pages keep their order through a move, a removal and an addition', async () => {
  const second = await addTestPage(context);
  const third = await addTestPage(context);
  await movePage(context, third, 0);
  await removePage(context, page);
  const fourth = await addTestPage(context);
  const pages = await listPages(context.database, SCAN_ID);
  expect(pages.map(({ id }) => id)).toEqual([third.id, second.id, fourth.id]);
  await expectOnlyPageFiles(context);
});

test('removing the only page deletes the document', async () => {
  await removePage(context, page);
  expect([await listScanTitles(context), listFilePaths(context)]).toEqual([[], []]);
});

test('a document that is started again survives a failed removal of its directory', async () => {
  jest.spyOn(context.services.fileStorage, 'remove').mockRejectedValue(new Error('Busy.'));
  await removePage(context, page);
  jest.restoreAllMocks();
  await addTestPage(context);
  await expectOnlyPageFiles(await relaunchApp(context));
});

test('a document that is deleted while a page renders leaves no file', async () => {
  const { imageWorker } = context.services;
  const { run } = imageWorker;
  imageWorker.run = (job, input) => deleteScan(context, SCAN_ID).then(() => run(job, input));
  await rotatePage(context, page);
  expect(await readProcessedPage(context, page.id)).toBeNull();
  expect(listFilePaths(context)).toEqual([]);
});

test('a render that fails on a full disk succeeds on a retry', async () => {
  getScenario(context).storage = 'full';
  await rotatePage(context, page);
  expect((await readProcessedPage(context, page.id)).status).toBe('render_failed');
  await expectOnlyPageFiles(context);

  getScenario(context).storage = 'success';
  await retryPage(context, page);
  expect((await readProcessedPage(context, page.id)).status).toBe('ready');
});
