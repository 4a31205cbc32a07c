import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EmptyState, LoadFailedState, LoadingState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/Header';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { findPage } from '@/data/scanPageRepository';
import type { ScanPage } from '@/domain/documents/page';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

/** An immersive screen for the page that the route parameter `pageId` names. */
export function PageLoader({ children }: { children: (page: ScanPage) => ReactNode }) {
  const { pageId = '' } = useLocalSearchParams<{ pageId?: string }>();
  const query = useDatabaseQuery('scanPages', (reader) => findPage(reader, pageId), [pageId]);
  // A page that the screen removes stays in view while the screen closes.
  const [page, setPage] = useState<ScanPage>();
  if (query.data && query.data !== page) setPage(query.data);

  if (page) return <Screen variant="immersive">{children(page)}</Screen>;
  return (
    <Screen variant="immersive">
      <NavigationBar backIcon="close" />
      {query.hasFailed && <LoadFailedState subject="this page" onRetry={query.retry} />}
      {!query.hasFailed && query.data === undefined && <LoadingState />}
      {query.data === null && (
        <EmptyState
          icon="document-outline"
          title="This page is gone"
          message="It’s no longer part of a document."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
