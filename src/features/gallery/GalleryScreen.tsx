import { router } from 'expo-router';
import { useState } from 'react';

import { CaptureGrid } from '@/components/captures/CaptureGrid';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { countGalleryItems } from '@/data/galleryRepository';
import { formatCount } from '@/domain/text';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

import { FILTER_OPTIONS } from './filters';
import { GalleryBanners } from './GalleryBanners';

export function GalleryScreen() {
  const [option, setOption] = useState(FILTER_OPTIONS[0]);
  const counts = useDatabaseQuery('captures', countGalleryItems).data;
  const keptCount = counts?.keptCount ?? 0;
  const { filter } = option;
  return (
    <Screen variant="tab">
      <PageHeader
        title="Gallery"
        subtitle={keptCount > 0 ? `${formatCount(keptCount, 'item')}, all on this phone` : ''}
      />
      {keptCount > 0 && (
        <ChipRow>
          {FILTER_OPTIONS.map((item) => (
            <Chip
              key={item.filter}
              label={item.label}
              isSelected={item === option}
              onPress={() => setOption(item)}
            />
          ))}
        </ChipRow>
      )}
      <CaptureGrid
        filter={filter}
        onPressItem={(id) => router.push({ pathname: '/viewer', params: { id, filter } })}
        header={<GalleryBanners pendingCount={counts?.pendingCount ?? 0} />}
        emptyState={
          <EmptyState
            icon="images-outline"
            title={option.emptyTitle}
            message={option.emptyMessage}
            action={{ label: 'Open camera', icon: 'camera', onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
