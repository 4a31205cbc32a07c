import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { NavigationBar } from '@/components/Header';
import type { Capture } from '@/domain/capture';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

import { ReviewStage } from './ReviewStage';
import { ReviewStrip } from './ReviewStrip';
import { useReviewSelection } from './useReviewSelection';

const KIND_NAMES = { photo: 'photo', video: 'video', motion: 'motion photo', burst_frame: 'frame' };

interface ReviewContentProps {
  /** At least one. */
  captures: Capture[];
  isBusy: boolean;
  onDecide: (keptCaptures: Capture[], discardedCaptures: Capture[]) => void;
}

function getTitle(captures: Capture[]): string {
  const [{ burstGroupId }] = captures;
  if (burstGroupId && captures.every((capture) => capture.burstGroupId === burstGroupId)) {
    return `Burst · ${formatCount(captures.length, 'frame')}`;
  }
  return captures.length === 1 ? 'Review' : `Review · ${captures.length} items`;
}

export function ReviewContent({ captures, isBusy, onDecide }: ReviewContentProps) {
  const selection = useReviewSelection(captures);
  const { shownCapture, selectedCaptures, unselectedCaptures } = selection;
  const [question, setQuestion] = useState<'discard' | 'keep' | null>(null);
  const isSingle = captures.length === 1;

  const keepSelected = () => onDecide(selectedCaptures, unselectedCaptures);
  // Dropping spare burst frames is the point of Review; dropping whole shots deserves a question.
  const dropsWholeShot = unselectedCaptures.some(
    ({ burstGroupId }) =>
      !burstGroupId || !selectedCaptures.some((kept) => kept.burstGroupId === burstGroupId),
  );

  return (
    <>
      <NavigationBar title={getTitle(captures)} backIcon="close">
        {!isSingle && (
          <Button
            label={selection.areAllSelected ? 'None' : 'All'}
            variant="plain"
            size="small"
            onPress={selection.toggleAll}
          />
        )}
      </NavigationBar>
      <ReviewStage captures={captures} selection={selection} />
      {!isSingle && <ReviewStrip captures={captures} selection={selection} />}
      <View style={styles.actions}>
        <Button
          label="Discard"
          variant="secondary"
          onPress={() => setQuestion('discard')}
          style={styles.secondary}
        />
        {shownCapture.kind !== 'video' && (
          <Button
            label="Edit"
            variant="secondary"
            onPress={() =>
              router.navigate({ pathname: '/editor', params: { id: shownCapture.id } })
            }
            style={styles.secondary}
          />
        )}
        <Button
          label={isSingle ? 'Keep' : `Keep ${selectedCaptures.length} selected`}
          disabled={selectedCaptures.length === 0}
          isBusy={isBusy}
          onPress={dropsWholeShot ? () => setQuestion('keep') : keepSelected}
          style={styles.keep}
        />
      </View>

      {question === 'discard' && (
        <ConfirmSheet
          title={
            isSingle
              ? `Discard this ${KIND_NAMES[shownCapture.kind]}?`
              : `Discard all ${captures.length}?`
          }
          message="This can’t be undone."
          confirmLabel={isSingle ? 'Discard' : 'Discard all'}
          isBusy={isBusy}
          onConfirm={() => onDecide([], captures)}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === 'keep' && (
        <ConfirmSheet
          title={`Keep ${selectedCaptures.length} and discard ${unselectedCaptures.length}?`}
          message="What isn’t selected is deleted. This can’t be undone."
          confirmLabel="Keep selected"
          isBusy={isBusy}
          onConfirm={keepSelected}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  secondary: { paddingHorizontal: spacing.md },
  keep: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
