import { findUnfinishedDocument } from '@/data/documentRepository';
import { listPages, scanPageTable } from '@/data/scanPageRepository';
import { MAX_PAGE_COUNT, WHOLE_IMAGE_QUAD } from '@/domain/documents/page';
import { getErrorCode } from '@/domain/errors';
import { SAMPLE_PAGE_QUAD } from '@dev/fakes/samplePage';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  relaunchApp,
} from '@tests/support/testContext';
import {
  addTestPage,
  createBlankPagePhoto,
  expectOnlyPageFiles,
  readProcessedPage,
  REPORT_TEXT,
  SCAN_ID,
} from '@tests/support/testDocuments';
import { listScanTitles } from '@tests/support/testScans';

import { addPage, DETECTION_TIMEOUT_MS } from './addPage';
import { retryPage } from './editPages';
import { importPages } from './importPages';
import { RECOGNITION_TIMEOUT_MS } from './processPages';

afterEach(() => jest.useRealTimers());

async function addPageAndAdvanceTime(context, durationMs) {
  jest.useFakeTimers();
  const page = addTestPage(context);
  await jest.advanceTimersByTimeAsync(durationMs);
  return page;
}

test('a page gets its detected corners, its image and its text in reading order', async () => {
  const context = await createTestContext();
  expect(await addTestPage(context)).toMatchObject({
    status: 'ready',
    quad: SAMPLE_PAGE_QUAD,
    text: REPORT_TEXT,
  });
  await expectOnlyPageFiles(context);
});

test('a document is one history entry that is searchable across its pages', async () => {
  const context = await createTestContext();
  await addTestPage(context, 'contract1');
  await addTestPage(context, 'contract2');
  expect(await listScanTitles(context, { query: 'landlord deposit' })).toEqual([
    'Tenancy agreement',
  ]);
});

test.each(['none', 'error', 'timeout'])(
  'detection outcome %s gives the whole image',
  async (page) => {
    const context = await createTestContext({ page });
    expect(await addPageAndAdvanceTime(context, DETECTION_TIMEOUT_MS)).toMatchObject({
      status: 'ready',
      quad: WHOLE_IMAGE_QUAD,
    });
  },
);

test.each(['error', 'timeout'])('OCR outcome %s keeps the page for a retry', async (ocr) => {
  const context = await createTestContext({ ocr });
  const page = await addPageAndAdvanceTime(context, RECOGNITION_TIMEOUT_MS);
  expect(page.status).toBe('recognition_failed');

  getScenario(context).ocr = 'success';
  await retryPage(context, page);
  expect(await readProcessedPage(context, page.id)).toMatchObject({
    status: 'ready',
    image: page.image,
    text: REPORT_TEXT,
  });
});

test('recognized text is capped at 20,000 characters', async () => {
  const { text, isTextTruncated } = await addTestPage(await createTestContext({ ocr: 'long' }));
  expect([text.length, isTextTruncated]).toEqual([20_000, true]);
});

test.each([
  [['latin', 'devanagari'], 'devanagari'],
  [['latin'], 'latin'],
])('on a Hindi phone that supports %j the script is %s', async (scripts, expectedScript) => {
  const context = await createTestContext();
  const { system, textRecognizer } = context.services;
  system.getLanguageTag = () => 'hi-IN';
  textRecognizer.getSupportedScripts = async () => scripts;
  const recognize = jest.spyOn(textRecognizer, 'recognize');
  await addTestPage(context);
  expect(recognize).toHaveBeenCalledWith(expect.anything(), expectedScript);
});

test('at 100 pages a new page is refused, and a retake keeps its position', async () => {
  const context = await createTestContext();
  const firstPage = await addTestPage(context);
  await context.database.write([], async (transaction) => {
    for (let sortIndex = 1; sortIndex < MAX_PAGE_COUNT; sortIndex++) {
      await scanPageTable.insert(transaction, { ...firstPage, id: `${sortIndex}`, sortIndex });
    }
  });
  await expect(addTestPage(context)).rejects.toThrow('MAX_PAGE_COUNT');

  const retakenPage = await addTestPage(context, 'defects', { replacedPageId: firstPage.id });
  const pages = await listPages(context.database, SCAN_ID);
  expect([pages.length, pages[0].id]).toEqual([MAX_PAGE_COUNT, retakenPage.id]);
  expect(listFilePaths(context)).toHaveLength(3);
});

test.each(['low', 'full'])('with storage %s nothing is stored', async (storage) => {
  const context = await createTestContext({ storage });
  expect(await addTestPage(context).catch(getErrorCode)).toBe('storage_full');
  expect([listFilePaths(context), await listScanTitles(context)]).toEqual([[], []]);
});

describe('after a process end', () => {
  /** Makes the call at `callIndex` take effect but never return. Resolves when it is made. */
  function suspendCall(object, methodName, callIndex) {
    const method = object[methodName];
    let callCount = 0;
    return new Promise((resolve) => {
      object[methodName] = async (...parameters) => {
        const result = await method(...parameters);
        if (callCount++ !== callIndex) return result;
        return new Promise(resolve);
      };
    });
  }

  test.each([
    ['fileStorage', 'writeBytes', 0, 0],
    ['fileStorage', 'move', 0, 0],
    ['imageWorker', 'run', 1, 1],
    ['fileStorage', 'move', 1, 1],
    ['fileStorage', 'move', 2, 1],
    ['textRecognizer', 'recognize', 0, 1],
  ])(
    'in %s.%s call %i, %i page is completed and no orphan remains',
    async (service, method, callIndex, pageCount) => {
      jest.useFakeTimers();
      const context = await createTestContext();
      const suspension = suspendCall(context.services[service], method, callIndex);
      void addPage(context, { scanId: SCAN_ID, imageBytes: createBlankPagePhoto() });
      await suspension;

      const relaunched = await relaunchApp(context);
      const pages = await listPages(relaunched.database, SCAN_ID);
      expect(pages).toHaveLength(pageCount);
      for (const { id } of pages) {
        expect((await readProcessedPage(relaunched, id)).text).toBe(REPORT_TEXT);
      }
      expect((await findUnfinishedDocument(relaunched.database))?.pageCount ?? 0).toBe(pageCount);
      await expectOnlyPageFiles(relaunched);
    },
  );
});

describe('importing', () => {
  const TARGET = { scanId: SCAN_ID, maximumCount: 10 };

  test.each([
    ['corrupt', 'unsupported_image'],
    ['oversized', 'image_too_large'],
  ])('a file that is %s is refused with %s and removed', async (picker, expectedCode) => {
    const context = await createTestContext({ picker });
    const { pages, errors } = await importPages(context, TARGET);
    expect([pages, errors.map(getErrorCode), listFilePaths(context)]).toEqual([
      [],
      [expectedCode],
      [],
    ]);
  });

  test('a refused file does not stop the others', async () => {
    const context = await createTestContext();
    const { fileStorage, imagePicker } = context.services;
    imagePicker.pickImages = async () =>
      [createBlankPagePhoto(), Uint8Array.of(1, 2, 3), createBlankPagePhoto()].map(
        (bytes, index) => {
          fileStorage.files.set(`picker/${index}`, bytes);
          return { uri: fileStorage.getUri(`picker/${index}`), width: 48, height: 64 };
        },
      );
    const { pages, errors } = await importPages(context, TARGET);
    expect([pages.length, errors.length]).toEqual([2, 1]);
    await readProcessedPage(context, pages[1].pageId);
    await expectOnlyPageFiles(context);
  });
});
