import type { Transaction } from '@/data/database';
import {
  deletePageRow,
  findPage,
  listPages,
  scanPageTable,
  updatePageDetails,
} from '@/data/scanPageRepository';
import { getPagePaths, limitPageText, type ScanPage } from '@/domain/documents/page';
import { clamp, type Quad } from '@/domain/geometry';
import type { PageLook } from '@/domain/pageLook';
import type { OcrScript } from '@/domain/settings';

import type { AppContext } from '../appContext';
import { updateSettings } from '../preferences';
import { changeDocument } from './documentWrites';
import { startProcessing } from './processPages';

export type PageReference = Pick<ScanPage, 'id' | 'scanId'>;

type PageChange = (transaction: Transaction, page: ScanPage) => Promise<string[] | void>;

/** Runs `change` on the stored state of the page, unless the page has been removed. */
function changePage(context: AppContext, reference: PageReference, change: PageChange) {
  return changeDocument(context, reference.scanId, async (transaction) => {
    const page = await findPage(transaction, reference.id);
    if (page) return change(transaction, page);
  });
}

async function discardText(transaction: Transaction, page: ScanPage): Promise<void> {
  await scanPageTable.update(transaction, page.id, { ...limitPageText(''), isTextEdited: false });
  await updatePageDetails(transaction, page.id, { textRows: [] });
}

async function startRevision(transaction: Transaction, page: ScanPage, changes: Partial<ScanPage>) {
  await scanPageTable.update(transaction, page.id, { ...changes, revision: page.revision + 1 });
}

function getRestartStatus({ status }: ScanPage): ScanPage['status'] {
  return status === 'rendering' || status === 'render_failed' ? 'rendering' : 'recognizing';
}

async function changeGeometry(
  context: AppContext,
  reference: PageReference,
  getChanges: (page: ScanPage) => Partial<ScanPage>,
): Promise<void> {
  await changePage(context, reference, async (transaction, page) => {
    await discardText(transaction, page);
    await startRevision(transaction, page, { ...getChanges(page), status: 'rendering' });
  });
  startProcessing(context, reference.id);
}

/** Turns the page clockwise and recognizes it again, which discards edited text. */
export function rotatePage(context: AppContext, reference: PageReference): Promise<void> {
  return changeGeometry(context, reference, (page) => ({
    quarterTurns: (page.quarterTurns + 1) % 4,
  }));
}

/** Crops the page to `quad` and recognizes it again, which discards edited text. */
export function setPageCorners(context: AppContext, reference: PageReference, quad: Quad) {
  return changeGeometry(context, reference, () => ({ quad }));
}

/** Keeps edited text, because the page's geometry stays. */
export async function setPageLook(context: AppContext, reference: PageReference, look: PageLook) {
  await changePage(context, reference, (transaction, page) =>
    startRevision(transaction, page, { look, status: 'rendering' }),
  );
  startProcessing(context, reference.id);
}

/** Repeats the step that failed. Text that the user has typed since stays. */
export async function retryPage(context: AppContext, reference: PageReference): Promise<void> {
  await changePage(context, reference, (transaction, page) =>
    startRevision(transaction, page, { status: getRestartStatus(page) }),
  );
  startProcessing(context, reference.id);
}

/** Recognizes every page in `script`, which discards edited text. New pages get `script` too. */
export async function setDocumentScript(context: AppContext, scanId: string, script: OcrScript) {
  await updateSettings(context, { ocrScript: script });
  let pages: ScanPage[] = [];
  await changeDocument(context, scanId, async (transaction) => {
    pages = await listPages(transaction, scanId);
    for (const page of pages) {
      await discardText(transaction, page);
      await startRevision(transaction, page, { script, status: getRestartStatus(page) });
    }
  });
  for (const page of pages) startProcessing(context, page.id);
}

export function savePageText(context: AppContext, reference: PageReference, text: string) {
  return changePage(context, reference, async (transaction, page) => {
    if (text === page.text) return;
    const changes = { text: limitPageText(text).text, isTextEdited: true };
    await scanPageTable.update(transaction, page.id, changes);
  });
}

export function movePage(context: AppContext, reference: PageReference, targetIndex: number) {
  return changePage(context, reference, async (transaction, movedPage) => {
    const pages = (await listPages(transaction, movedPage.scanId)).filter(
      ({ id }) => id !== movedPage.id,
    );
    pages.splice(clamp(targetIndex, 0, pages.length), 0, movedPage);
    for (const [sortIndex, page] of pages.entries()) {
      if (page.sortIndex !== sortIndex) {
        await scanPageTable.update(transaction, page.id, { sortIndex });
      }
    }
  });
}

/** Removing the only page deletes the document. */
export function removePage(context: AppContext, reference: PageReference): Promise<void> {
  return changePage(context, reference, async (transaction, page) => {
    await deletePageRow(transaction, page.id);
    return getPagePaths(page);
  });
}
