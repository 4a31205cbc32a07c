import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { decideCaptures } from '@/application/capture/decideCaptures';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/Header';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { listCapturesByStatus } from '@/data/captureRepository';
import type { Capture } from '@/domain/capture';
import { useAppContext } from '@/store/AppContextProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

import { ReviewContent } from './ReviewContent';

const getIds = (captures: Capture[]) => captures.map((capture) => capture.id);

/** Reviews the pending captures in the `ids` parameter, or all of them without it. */
export function ReviewScreen() {
  const context = useAppContext();
  const ids = useLocalSearchParams<{ ids?: string }>().ids?.split(',');
  const query = useDatabaseQuery('captures', (reader) => listCapturesByStatus(reader, 'pending'));
  // The decided captures stay on screen while it closes.
  const [decidedCaptures, setDecidedCaptures] = useState<Capture[]>();
  const action = useAsyncAction();
  const captures = decidedCaptures ?? query.data?.filter(({ id }) => !ids || ids.includes(id));

  const applyDecision = async (kept: Capture[], discarded: Capture[]) => {
    if (decidedCaptures) return;
    setDecidedCaptures(captures);
    await decideCaptures(context, { keptIds: getIds(kept), discardedIds: getIds(discarded) }).catch(
      (error) => {
        setDecidedCaptures(undefined);
        throw error;
      },
    );
    context.services.haptics.play(kept.length > 0 ? 'success' : 'impact');
    goBack();
  };

  if (captures && captures.length > 0) {
    return (
      <Screen variant="immersive">
        <ReviewContent
          captures={captures}
          isBusy={action.isRunning}
          onDecide={(kept, discarded) =>
            action.run(
              () => applyDecision(kept, discarded),
              'That didn’t work. Nothing was changed.',
            )
          }
        />
      </Screen>
    );
  }
  return (
    <Screen variant="immersive">
      <NavigationBar title="Review" backIcon="close" />
      {query.hasFailed && <LoadFailedState subject="your captures" onRetry={query.retry} />}
      {!query.hasFailed && !captures && <LoadingState />}
      {captures && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="green"
          title="Nothing to review"
          message="Every capture has been kept or discarded."
          action={{ label: 'Done', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
