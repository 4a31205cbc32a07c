import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { listGalleryIds, type GalleryFilter } from '@/data/galleryRepository';
import { useAppContext } from '@/store/AppContextProvider';
import { showErrorToast } from '@/store/toastStore';

export interface Selection {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters selection mode with exactly `ids` selected. */
  startSelection(ids?: string[]): void;
  endSelection(): void;
  toggleItem(id: string): void;
  /** Applies to every item of the day that matches the filter, loaded or not. */
  selectDay(dayKey: string, isSelected: boolean): void;
}

export function useSelection(filter: GalleryFilter): Selection {
  const { database } = useAppContext();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  // Another screen could delete a selected item, so leaving the Gallery ends the selection.
  if (!useIsFocused() && selectedIds) setSelectedIds(undefined);

  function setSelected(ids: string[], isSelected: boolean) {
    setSelectedIds((previousIds) => {
      if (!previousIds) return undefined;
      const nextIds = new Set(previousIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  return {
    selectedIds,
    startSelection: (ids) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(undefined),
    toggleItem: (id) => setSelected([id], !selectedIds?.has(id)),
    selectDay(dayKey, isSelected) {
      listGalleryIds(database, filter, dayKey).then(
        (ids) => setSelected(ids, isSelected),
        (error) => showErrorToast(error, 'Couldn’t select the day. Try again.'),
      );
    },
  };
}
