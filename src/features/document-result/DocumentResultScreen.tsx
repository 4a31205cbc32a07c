import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { finishDocument } from '@/application/documents/editDocument';
import { deleteScan } from '@/application/scans/deleteScans';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import type { Reader } from '@/data/database';
import { listPages } from '@/data/scanPageRepository';
import { findScan } from '@/data/scanRepository';
import { formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

import { DocumentPages } from './DocumentPages';
import { DocumentTitle } from './DocumentTitle';

async function findDocument(reader: Reader, id: string) {
  const scan = await findScan(reader, id);
  const pages = await listPages(reader, id);
  return scan && pages.length > 0 ? { id, title: scan.title, pages } : null;
}

export function DocumentResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const context = useAppContext();
  const query = useDatabaseQuery('scanPages', (reader) => findDocument(reader, id), [id]);
  const document = query.data;
  const deletion = useAsyncAction();
  const [deletionStep, setDeletionStep] = useState<'confirming' | 'done'>();

  useEffect(() => {
    // After a failure the Scanner merely keeps offering to continue this document.
    finishDocument(context, id).catch(() => undefined);
  }, [context, id]);

  const deleteDocument = () =>
    deletion.run(async () => {
      setDeletionStep(undefined);
      await deleteScan(context, id);
      setDeletionStep('done');
      showToast({ message: 'Document deleted', tone: 'success' });
      goBack();
    }, 'The document couldn’t be deleted. Try again.');

  if (!document) {
    const isGone = document === null && !deletion.isRunning && deletionStep !== 'done';
    return (
      <Screen>
        <NavigationBar title="Document" />
        {query.hasFailed && <LoadFailedState subject="this document" onRetry={query.retry} />}
        {!query.hasFailed && document === undefined && <LoadingState />}
        {isGone && (
          <EmptyState
            icon="document-text-outline"
            title="This document is gone"
            message="It’s no longer in your scan history."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationBar title={<DocumentTitle scanId={id} title={document.title} />}>
        <IconButton
          icon="trash-outline"
          label="Delete"
          onPress={() => setDeletionStep('confirming')}
        />
      </NavigationBar>
      <DocumentPages key={document.id} pages={document.pages} />
      {deletionStep === 'confirming' && (
        <ConfirmSheet
          title="Delete this document?"
          message={`Its ${formatCount(document.pages.length, 'page')} and text will be removed from this phone.`}
          confirmLabel="Delete document"
          onConfirm={deleteDocument}
          onClose={() => setDeletionStep(undefined)}
        />
      )}
    </Screen>
  );
}
