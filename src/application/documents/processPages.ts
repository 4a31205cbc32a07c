import type { Reader } from '@/data/database';
import {
  findPage,
  listBusyPages,
  scanPageTable,
  updatePageDetails,
} from '@/data/scanPageRepository';
import { createTaskQueue, rejectAfterTimeout, type TaskQueue } from '@/domain/async';
import { getImagePaths, limitPageText, type ScanPage } from '@/domain/documents/page';
import { joinRows, orderLines } from '@/domain/documents/readingOrder';
import { renderPage } from '@/imaging/pageRendering/renderPage';

import type { AppContext } from '../appContext';
import { changeDocument, changeDocumentWithFiles, createPageFilePath } from './documentWrites';

export const RECOGNITION_TIMEOUT_MS = 30_000;

/** Two queues, so that slow recognition does not delay the images of later pages. */
interface PageProcessor {
  renderQueue: TaskQueue;
  recognitionQueue: TaskQueue;
  tasksByPageId: Map<string, Promise<void>>;
}

const processors = new WeakMap<AppContext, PageProcessor>();

function getProcessor(context: AppContext): PageProcessor {
  const processor = processors.get(context) ?? {
    renderQueue: createTaskQueue(),
    recognitionQueue: createTaskQueue(),
    tasksByPageId: new Map(),
  };
  processors.set(context, processor);
  return processor;
}

/** Returns the stored state of `page`, or null if it was adjusted or removed in the meantime. */
async function findSameRevision(reader: Reader, page: ScanPage): Promise<ScanPage | null> {
  const storedPage = await findPage(reader, page.id);
  return storedPage?.revision === page.revision ? storedPage : null;
}

async function renderStoredPage(context: AppContext, page: ScanPage): Promise<void> {
  const { fileStorage, imageWorker } = context.services;
  const { quad, look, quarterTurns } = page;
  const imageBytes = await fileStorage.readBytes(page.source.uri);
  const { bytes, thumbnailBytes, width, height } = await imageWorker.run(renderPage, {
    imageBytes,
    quad,
    look,
    quarterTurns,
  });
  const uri = createPageFilePath(context, page.scanId);
  const thumbnailUri = createPageFilePath(context, page.scanId);
  const files = [
    { path: uri, bytes },
    { path: thumbnailUri, bytes: thumbnailBytes },
  ];
  await changeDocumentWithFiles(context, page.scanId, files, async (transaction) => {
    const storedPage = await findSameRevision(transaction, page);
    if (!storedPage) return [uri, thumbnailUri];
    await scanPageTable.update(transaction, page.id, {
      image: { uri, thumbnailUri, width, height },
      status: storedPage.isTextEdited ? 'ready' : 'recognizing',
    });
    return getImagePaths(storedPage);
  });
}

async function recognizeStoredPage(context: AppContext, page: ScanPage): Promise<void> {
  const { fileStorage, textRecognizer } = context.services;
  if (!page.image) throw new Error(`Page ${page.id} has status "recognizing" but no image.`);
  const { uri, width, height } = page.image;
  const lines = await rejectAfterTimeout(
    textRecognizer.recognize({ uri: fileStorage.getUri(uri), width, height }, page.script),
    RECOGNITION_TIMEOUT_MS,
  );
  const textRows = orderLines(lines, page.image);
  await changeDocument(context, page.scanId, async (transaction) => {
    const storedPage = await findSameRevision(transaction, page);
    if (!storedPage) return;
    const text = storedPage.isTextEdited ? {} : limitPageText(joinRows(textRows));
    await scanPageTable.update(transaction, page.id, { ...text, status: 'ready' });
    await updatePageDetails(transaction, page.id, { textRows });
  });
}

const STEPS = {
  rendering: { run: renderStoredPage, failureStatus: 'render_failed' },
  recognizing: { run: recognizeStoredPage, failureStatus: 'recognition_failed' },
} as const;

async function runStep(
  context: AppContext,
  pageId: string,
  status: keyof typeof STEPS,
): Promise<void> {
  const page = await findPage(context.database, pageId);
  if (page?.status !== status) return;
  const { run, failureStatus } = STEPS[status];
  await run(context, page).catch(() =>
    context.database.write(['scanPages'], async (transaction) => {
      if (!(await findSameRevision(transaction, page))) return;
      await scanPageTable.update(transaction, pageId, { status: failureStatus });
    }),
  );
}

/** Renders and recognizes the page in the background, as far as its status requires. */
export function startProcessing(context: AppContext, pageId: string): void {
  const { renderQueue, recognitionQueue, tasksByPageId } = getProcessor(context);
  const task: Promise<void> = renderQueue
    .enqueue(() => runStep(context, pageId, 'rendering'))
    .then(() => recognitionQueue.enqueue(() => runStep(context, pageId, 'recognizing')))
    // If even the failure cannot be stored, the page stays busy and the next launch resumes it.
    .catch(() => undefined)
    .then(() => {
      if (tasksByPageId.get(pageId) === task) tasksByPageId.delete(pageId);
    });
  tasksByPageId.set(pageId, task);
}

export async function waitForProcessing(context: AppContext, pageId: string): Promise<void> {
  await getProcessor(context).tasksByPageId.get(pageId);
}

/** Starts the work that an earlier launch did not finish. */
export async function resumeProcessing(context: AppContext): Promise<void> {
  for (const page of await listBusyPages(context.database)) startProcessing(context, page.id);
}
