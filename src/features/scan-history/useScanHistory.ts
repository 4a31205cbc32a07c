import { useState } from 'react';

import { readHistoryPage, type ScanFilter } from '@/data/scanRepository';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

export const NO_FILTER: ScanFilter = { type: null, query: '' };
const PAGE_SIZE = 50;

export function useScanHistory() {
  const [{ filter, limit }, setRequest] = useState({ filter: NO_FILTER, limit: PAGE_SIZE });
  const query = useDatabaseQuery('scans', (reader) => readHistoryPage(reader, filter, limit), [
    filter,
    limit,
  ]);
  // A filter must not outlive the last scan and then hide the next one.
  if (query.data?.scanCount === 0 && filter !== NO_FILTER) {
    setRequest({ filter: NO_FILTER, limit: PAGE_SIZE });
  }

  return {
    ...query,
    filter,
    changeFilter: (changes: Partial<ScanFilter>) =>
      setRequest({ filter: { ...filter, ...changes }, limit: PAGE_SIZE }),
    loadMore() {
      if (query.data?.scans.length === limit) setRequest({ filter, limit: limit + PAGE_SIZE });
    },
  };
}
