import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { deleteScan } from '@/application/scans/deleteScans';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { findScan } from '@/data/scanRepository';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

import { CodeDetails } from './CodeDetails';

export function CodeResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const context = useAppContext();
  const query = useDatabaseQuery('scans', (reader) => findScan(reader, id), [id]);
  const deletion = useAsyncAction();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const scan = query.data?.type === 'code' ? query.data : null;

  const confirmDeletion = () =>
    deletion.run(async () => {
      setIsConfirmingDeletion(false);
      await deleteScan(context, id);
      setIsDeleted(true);
      showToast({ message: 'Scan deleted', tone: 'success' });
      goBack();
    }, 'Couldn’t delete this scan.');

  const renderContent = () => {
    if (scan) return <CodeDetails scan={scan} />;
    if (deletion.isRunning || isDeleted) return null;
    if (query.hasFailed) return <LoadFailedState subject="this scan" onRetry={query.retry} />;
    if (query.data === undefined) return <LoadingState />;
    return (
      <EmptyState
        icon="qr-code-outline"
        title="This scan is gone"
        message="It’s no longer in your scan history."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  };

  return (
    <Screen>
      <NavigationBar title={scan ? (scan.codeFormat === 'qr' ? 'QR code' : 'Barcode') : 'Scan'}>
        {scan && (
          <IconButton
            icon="trash-outline"
            label="Delete"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </NavigationBar>
      {renderContent()}
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this scan?"
          message="It will be removed from this phone."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
