import { formatCount } from '@/domain/text';
import { showToast } from '@/store/toastStore';

import { EmptyState } from '../EmptyState';
import { CaptureGrid } from './CaptureGrid';

interface PhotoPickerGridProps {
  /** In the order in which they were picked. */
  selectedIds: string[];
  maximumCount: number;
  onChange: (selectedIds: string[]) => void;
}

/** Picks up to `maximumCount` stills from the Gallery, in order. It fills its parent. */
export function PhotoPickerGrid({ selectedIds, maximumCount, onChange }: PhotoPickerGridProps) {
  function togglePhoto(id: string) {
    if (selectedIds.includes(id)) onChange(selectedIds.filter((selectedId) => selectedId !== id));
    else if (selectedIds.length < maximumCount) onChange([...selectedIds, id]);
    else
      showToast({ message: `You can pick ${formatCount(maximumCount, 'photo')}. Deselect one.` });
  }
  return (
    <CaptureGrid
      filter="stills"
      selectedIds={new Set(selectedIds)}
      isSelectionOrdered
      onPressItem={togglePhoto}
      emptyState={
        <EmptyState icon="images-outline" title="No photos yet" message="Take some photos first." />
      }
    />
  );
}
