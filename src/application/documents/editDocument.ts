import { markDocumentFinished, writeCustomTitle } from '@/data/documentRepository';
import { normalizeTitle } from '@/domain/documents/page';

import type { AppContext } from '../appContext';
import { changeDocument } from './documentWrites';

/** With a blank `title`, the document is named after its first line again. */
export function renameDocument(context: AppContext, scanId: string, title: string): Promise<void> {
  return changeDocument(context, scanId, async (transaction) => {
    await writeCustomTitle(transaction, scanId, normalizeTitle(title) || null);
  });
}

/** Stops the Scanner from offering to continue the document. */
export async function finishDocument(context: AppContext, scanId: string): Promise<void> {
  await context.database.write(['scanPages'], (transaction) =>
    markDocumentFinished(transaction, scanId),
  );
}
