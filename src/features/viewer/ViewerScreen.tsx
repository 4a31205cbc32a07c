import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCaptureTitle } from '@/components/captures/captureLabels';
import { useCaptureActions } from '@/components/captures/useCaptureActions';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/Header';
import { IconButton, ToolButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { parseGalleryFilter, type GalleryFilter } from '@/data/galleryRepository';
import { spacing } from '@/theme';

import { DetailsSheet } from './DetailsSheet';
import { MediaPager } from './MediaPager';
import { StatusPills } from './StatusPills';
import { useViewerItems, type ViewerItems } from './useViewerItems';

function ViewerContent({ items }: { items: ViewerItems }) {
  const { index, count, pages, showIndex } = items;
  const capture = pages.find((page) => page.index === index)?.capture;
  const ids = capture ? [capture.id] : [];
  const actions = useCaptureActions();
  const [showsDetails, setShowsDetails] = useState(false);
  return (
    <>
      <NavigationBar title={capture && formatCaptureTitle(capture)}>
        <IconButton
          icon="information-circle-outline"
          label="Details"
          onPress={() => setShowsDetails(true)}
        />
      </NavigationBar>
      <MediaPager items={items} />
      <StatusPills capture={capture} />
      <View style={styles.toolbar}>
        <IconButton
          icon="arrow-back"
          label="Previous item"
          disabled={index === 0}
          onPress={() => showIndex(index - 1)}
        />
        <ToolButton
          icon="share-outline"
          label="Share"
          disabled={!capture}
          onPress={() => actions.openSheet('share', ids)}
        />
        {capture?.kind !== 'video' && (
          <ToolButton
            icon="color-wand-outline"
            label="Edit"
            disabled={!capture}
            onPress={() => router.navigate({ pathname: '/editor', params: { id: ids[0] } })}
          />
        )}
        <ToolButton
          icon="trash-outline"
          label="Delete"
          disabled={!capture}
          onPress={() => actions.openSheet('delete', ids)}
        />
        <IconButton
          icon="arrow-forward"
          label="Next item"
          disabled={index === count - 1}
          onPress={() => showIndex(index + 1)}
        />
      </View>
      {actions.sheet}
      {showsDetails && capture && (
        <DetailsSheet capture={capture} onClose={() => setShowsDetails(false)} />
      )}
    </>
  );
}

function Viewer({ initialId, filter }: { initialId: string; filter: GalleryFilter }) {
  const items = useViewerItems(initialId, filter);
  const mustClose = useIsFocused() && items.status === 'exhausted';
  useEffect(() => {
    if (mustClose) goBack();
  }, [mustClose]);

  if (items.status === 'ready') return <ViewerContent items={items} />;
  return (
    <>
      <NavigationBar />
      {items.status === 'loading' && <LoadingState />}
      {items.status === 'failed' && <LoadFailedState subject="this item" onRetry={items.retry} />}
      {items.status === 'not_found' && (
        <EmptyState
          icon="image-outline"
          title="This item isn’t here"
          message="It may have been deleted."
          action={{ label: 'Open Gallery', onPress: () => router.dismissTo('/gallery') }}
        />
      )}
    </>
  );
}

export function ViewerScreen() {
  const { id = '', filter } = useLocalSearchParams<{ id?: string; filter?: string }>();
  return (
    <Screen variant="immersive">
      <Viewer key={`${id}/${filter}`} initialId={id} filter={parseGalleryFilter(filter)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
