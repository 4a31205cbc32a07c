import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/Header';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { getErrorCode, getUserMessage } from '@/domain/errors';

import { EditorWorkspace } from './EditorWorkspace';
import { useEditorAssets } from './useEditorAssets';

const PERMANENT_ERROR_CODES = ['missing_file', 'corrupt_image', 'unsupported_image'];

function OpenFailedState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const isPermanent = PERMANENT_ERROR_CODES.includes(getErrorCode(error) ?? '');
  return (
    <EmptyState
      icon="image-outline"
      title="Couldn’t open this photo"
      message={getUserMessage(error, 'Nothing has been changed.')}
      action={
        isPermanent
          ? { label: 'Go back', onPress: goBack }
          : { label: 'Try again', icon: 'refresh', onPress: onRetry }
      }
    />
  );
}

function Editor({ captureId, onRetry }: { captureId: string; onRetry: () => void }) {
  const { assets, failure, loadGridSource } = useEditorAssets(captureId);
  if (assets) return <EditorWorkspace assets={assets} loadGridSource={loadGridSource} />;
  return (
    <>
      <NavigationBar backIcon="close" />
      {failure ? <OpenFailedState error={failure.error} onRetry={onRetry} /> : <LoadingState />}
    </>
  );
}

export function EditorScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <Screen variant="immersive">
      <Editor
        key={`${id}/${attemptCount}`}
        captureId={id}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </Screen>
  );
}
