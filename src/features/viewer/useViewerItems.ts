import { useState } from 'react';

import { listCapturesById } from '@/data/captureRepository';
import { listGalleryIds, type GalleryFilter } from '@/data/galleryRepository';
import type { Capture } from '@/domain/capture';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

export interface ViewerPage {
  index: number;
  capture: Capture;
}

export interface ViewerItems {
  /** `not_found`: `initialId` is not in the Gallery. `exhausted`: the last item was deleted. */
  status: 'loading' | 'failed' | 'not_found' | 'exhausted' | 'ready';
  index: number;
  count: number;
  /** The current capture and its neighbours, as far as they are loaded. */
  pages: ViewerPage[];
  showIndex(index: number): void;
  retry(): void;
}

/** Follows one capture through the Gallery's order, and moves on when it is deleted. */
export function useViewerItems(initialId: string, filter: GalleryFilter): ViewerItems {
  const idQuery = useDatabaseQuery('captures', (reader) => listGalleryIds(reader, filter));
  const ids = idQuery.data ?? [];
  const [cursor, setCursor] = useState({ id: initialId, index: -1 });
  const foundIndex = ids.indexOf(cursor.id);
  const index = foundIndex === -1 ? Math.min(cursor.index, ids.length - 1) : foundIndex;
  if (index !== -1 && (index !== cursor.index || foundIndex === -1)) {
    setCursor({ id: ids[index], index });
  }

  const firstIndex = Math.max(0, index - 1);
  const nearbyIds = ids.slice(firstIndex, index + 2);
  const captureQuery = useDatabaseQuery(
    'captures',
    (reader) => listCapturesById(reader, nearbyIds),
    [nearbyIds],
  );
  const pages = nearbyIds.flatMap((id, offset) => {
    const capture = captureQuery.data?.find((candidate) => candidate.id === id);
    return capture ? [{ index: firstIndex + offset, capture }] : [];
  });

  function getStatus(): ViewerItems['status'] {
    if (idQuery.hasFailed || captureQuery.hasFailed) return 'failed';
    if (!idQuery.data) return 'loading';
    if (index !== -1) return 'ready';
    return cursor.index === -1 ? 'not_found' : 'exhausted';
  }

  return {
    status: getStatus(),
    index,
    count: ids.length,
    pages,
    showIndex(nextIndex) {
      if (ids[nextIndex]) setCursor({ id: ids[nextIndex], index: nextIndex });
    },
    retry() {
      idQuery.retry();
      captureQuery.retry();
    },
  };
}
