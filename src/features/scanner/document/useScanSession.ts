import { router, useLocalSearchParams } from 'expo-router';

import type { PageTarget } from '@/application/documents/addPage';
import type { Reader } from '@/data/database';
import { findUnfinishedDocument } from '@/data/documentRepository';
import { findLatestSignature, listPages } from '@/data/scanPageRepository';
import { MAX_PAGE_COUNT } from '@/domain/documents/page';
import { useServices } from '@/services/ServicesProvider';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

async function readSession(reader: Reader, scanId: string) {
  const pages = await listPages(reader, scanId);
  return {
    scanId,
    pages,
    previousSignature: await findLatestSignature(reader, scanId),
    unfinishedDocument: pages.length === 0 ? await findUnfinishedDocument(reader) : null,
  };
}

/** The document being scanned. Its id is a route parameter, so it outlasts a tab switch. */
export function useScanSession() {
  const { system } = useServices();
  const { documentId = '', replacedPageId } = useLocalSearchParams<{
    documentId?: string;
    replacedPageId?: string;
  }>();
  const { data } = useDatabaseQuery('scanPages', (reader) => readSession(reader, documentId), [
    documentId,
  ]);
  const pages = data?.pages ?? [];

  return {
    documentId,
    replacedPageId,
    pages,
    isLoaded: data?.scanId === documentId,
    previousSignature: data?.previousSignature ?? null,
    unfinishedDocument: documentId ? null : data?.unfinishedDocument,
    availablePageCount: replacedPageId ? 1 : MAX_PAGE_COUNT - pages.length,
    selectDocument: (id: string) => router.setParams({ documentId: id }),
    /** Returns where the next page goes, and starts a document if there is none. */
    claimTarget(): PageTarget {
      const scanId = documentId || system.createUuid();
      if (!documentId) router.setParams({ documentId: scanId });
      return { scanId, replacedPageId };
    },
  };
}

export type ScanSession = ReturnType<typeof useScanSession>;
