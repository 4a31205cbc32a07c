import { useState } from 'react';

import { findSharpestIds } from '@/domain/burst';
import type { Capture } from '@/domain/capture';

/** Single shots start selected. Burst frames start unselected, and open on the sharpest. */
export function useReviewSelection(captures: Capture[]) {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [shownId, setShownId] = useState<string>();
  const sharpestIds = findSharpestIds(captures);

  const isSelected = (capture: Capture) =>
    captures.length === 1 || (choices[capture.id] ?? capture.burstGroupId === null);
  const selectedCaptures = captures.filter(isSelected);
  const areAllSelected = selectedCaptures.length === captures.length;

  return {
    sharpestIds,
    shownCapture:
      captures.find((capture) => capture.id === shownId) ??
      captures.find((capture) => !capture.burstGroupId || sharpestIds.has(capture.id)) ??
      captures[0],
    selectedCaptures,
    unselectedCaptures: captures.filter((capture) => !isSelected(capture)),
    areAllSelected,
    isSelected,
    showCapture: (capture: Capture) => setShownId(capture.id),
    toggleCapture(capture: Capture) {
      setShownId(capture.id);
      setChoices({ ...choices, [capture.id]: !isSelected(capture) });
    },
    toggleAll: () =>
      setChoices(Object.fromEntries(captures.map((capture) => [capture.id, !areAllSelected]))),
  };
}

export type ReviewSelection = ReturnType<typeof useReviewSelection>;
