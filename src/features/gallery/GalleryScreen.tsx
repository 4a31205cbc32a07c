import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { CaptureGrid } from '@/components/captures/CaptureGrid';
import { useCaptureActions } from '@/components/captures/useCaptureActions';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useBackButton } from '@/components/useBackButton';
import { countGalleryItems } from '@/data/galleryRepository';
import { formatCount } from '@/domain/text';
import { useServices } from '@/services/ServicesProvider';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

import { FILTER_OPTIONS, type FilterOption } from './filters';
import { GalleryBanners } from './GalleryBanners';
import { SelectionBar } from './SelectionBar';
import { useSelection, type Selection } from './useSelection';

function GalleryHeader({ keptCount, selection }: { keptCount: number; selection: Selection }) {
  const { selectedIds, startSelection, endSelection } = selection;
  if (keptCount === 0) return <PageHeader title="Gallery" />;
  if (!selectedIds) {
    return (
      <PageHeader title="Gallery" subtitle={`${formatCount(keptCount, 'item')}, all on this phone`}>
        <Button label="Select" variant="secondary" size="pill" onPress={() => startSelection()} />
      </PageHeader>
    );
  }
  return (
    <PageHeader
      title={formatCount(selectedIds.size, 'selected', 'selected')}
      subtitle="Tap items, or a whole day"
    >
      <Button label="Done" variant="secondary" size="pill" onPress={endSelection} />
    </PageHeader>
  );
}

export function GalleryScreen() {
  const { haptics } = useServices();
  const [chosenOption, setChosenOption] = useState(FILTER_OPTIONS[0]);
  const { keptCount = 0, pendingCount = 0 } =
    useDatabaseQuery('captures', countGalleryItems).data ?? {};
  // An empty Gallery has no chips, so a filter could be neither seen nor changed.
  if (keptCount === 0 && chosenOption !== FILTER_OPTIONS[0]) setChosenOption(FILTER_OPTIONS[0]);
  const { filter, emptyTitle, emptyMessage } = chosenOption;
  const selection = useSelection(filter);
  const { selectedIds } = selection;
  const actions = useCaptureActions(selection.endSelection);
  useBackButton(selectedIds !== undefined, selection.endSelection);

  function chooseFilter(option: FilterOption) {
    // Hidden items must not stay selected, where they could be deleted unseen.
    if (selectedIds && option !== chosenOption) selection.startSelection();
    setChosenOption(option);
  }

  function startSelectionAt(id: string) {
    haptics.play('selection');
    selection.startSelection([id]);
  }

  const openViewer = (id: string) =>
    router.navigate({ pathname: '/viewer', params: { id, filter } });

  return (
    <Screen variant="tab">
      <GalleryHeader keptCount={keptCount} selection={selection} />
      {keptCount > 0 && (
        <ChipRow>
          {FILTER_OPTIONS.map((option) => (
            <Chip
              key={option.filter}
              label={option.label}
              isSelected={option === chosenOption}
              onPress={() => chooseFilter(option)}
            />
          ))}
        </ChipRow>
      )}
      <CaptureGrid
        filter={filter}
        selectedIds={selectedIds}
        onPressItem={selectedIds ? selection.toggleItem : openViewer}
        onLongPressItem={selectedIds ? selection.toggleItem : startSelectionAt}
        onSelectDay={selection.selectDay}
        header={<GalleryBanners pendingCount={pendingCount} />}
        emptyState={
          <EmptyState
            icon="images-outline"
            title={emptyTitle}
            message={emptyMessage}
            action={{ label: 'Open camera', icon: 'camera', onPress: () => router.navigate('/') }}
          />
        }
      />
      {selectedIds && (
        <SelectionBar
          disabled={selectedIds.size === 0}
          onShare={() => actions.openSheet('share', [...selectedIds])}
          onDelete={() => actions.openSheet('delete', [...selectedIds])}
        />
      )}
      {actions.sheet}
    </Screen>
  );
}
