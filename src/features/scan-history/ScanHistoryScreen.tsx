import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { deleteAllScans } from '@/application/scans/deleteScans';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';
import { hideToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';
import { radius, shadows, spacing } from '@/theme';

import { ScanList } from './ScanList';
import { ScansIllustration } from './ScansIllustration';
import { SearchField } from './SearchField';
import { NO_FILTER, useScanHistory } from './useScanHistory';

const TYPE_FILTERS = [
  { type: null, label: 'All' },
  { type: 'code', label: 'Codes' },
  { type: 'document', label: 'Documents' },
] as const;

function ClearAllSheet({ scanCount, onClose }: { scanCount: number; onClose: () => void }) {
  const context = useAppContext();
  const { isRunning, run } = useAsyncAction();
  const clearHistory = () =>
    run(async () => {
      // An Undo that is still on offer ends here.
      hideToast();
      await deleteAllScans(context).finally(onClose);
    }, 'Couldn’t clear your scans.');
  return (
    <ConfirmSheet
      title="Clear all scans?"
      message={`This deletes ${formatCount(scanCount, 'scan')}, with all pages and text. It can’t be undone.`}
      confirmLabel="Delete all"
      isBusy={isRunning}
      onConfirm={clearHistory}
      onClose={onClose}
    />
  );
}

export function ScanHistoryScreen() {
  const { data, hasFailed, retry, filter, changeFilter, loadMore } = useScanHistory();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const scanCount = data?.scanCount ?? 0;

  const openScanner = () => router.navigate(`/scanner?tab=${filter.type ?? 'code'}`);
  const requestClear = () => {
    Keyboard.dismiss();
    setIsConfirmingClear(true);
  };

  const renderContent = () => {
    if (hasFailed) return <LoadFailedState subject="your scans" onRetry={retry} />;
    if (!data) return <LoadingState />;
    if (scanCount === 0) {
      return (
        <EmptyState
          illustration={<ScansIllustration />}
          title="No scans yet"
          message="Scan a code or a page and it will appear here."
          action={{ label: 'Open Scanner', icon: 'scan-outline', onPress: openScanner }}
        />
      );
    }
    if (data.scans.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          tone="blue"
          title="No matches"
          message="Try other words or another type of scan."
          action={{ label: 'Show all scans', onPress: () => changeFilter(NO_FILTER) }}
        />
      );
    }
    return (
      <>
        <ScanList {...data} filter={filter} onEndReached={loadMore} />
        <Button label="Scan" icon="scan-outline" onPress={openScanner} style={styles.scanButton} />
      </>
    );
  };

  return (
    <Screen variant="tab">
      <PageHeader
        title="Scans"
        subtitle={
          scanCount > 0
            ? `${formatCount(scanCount, 'scan')}, kept only on this phone`
            : 'Kept only on this phone'
        }
      >
        {scanCount > 0 && (
          <Button label="Clear all" variant="secondary" size="pill" onPress={requestClear} />
        )}
      </PageHeader>
      {scanCount > 0 && (
        <>
          <SearchField value={filter.query} onChange={(query) => changeFilter({ query })} />
          <ChipRow>
            {TYPE_FILTERS.map(({ type, label }) => (
              <Chip
                key={label}
                label={label}
                isSelected={type === filter.type}
                onPress={() => changeFilter({ type })}
              />
            ))}
          </ChipRow>
        </>
      )}
      {renderContent()}
      {isConfirmingClear && (
        <ClearAllSheet scanCount={scanCount} onClose={() => setIsConfirmingClear(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanButton: {
    borderRadius: radius.full,
    bottom: spacing.lg,
    boxShadow: shadows.floating,
    paddingHorizontal: 20,
    position: 'absolute',
    right: spacing.lg,
  },
});
