import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PhotoPickerGrid } from '@/components/captures/PhotoPickerGrid';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/Header';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useBackButton } from '@/components/useBackButton';
import { listGalleryItems } from '@/data/galleryRepository';
import type { Capture } from '@/domain/capture';
import { createGridPhoto } from '@/domain/editor/grid';
import { listSourceIds, type GridPhoto } from '@/domain/editor/recipe';
import { getUserMessage } from '@/domain/errors';
import { formatCount } from '@/domain/text';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';
import { spacing } from '@/theme';

import type { LoadGridSource } from './useEditorAssets';
import type { RecipeEditor } from './useRecipeEditor';

interface GridPickerProps {
  photoCount: number;
  editor: RecipeEditor;
  source: Capture;
  loadGridSource: LoadGridSource;
  onClose: () => void;
}

function PhotoSelection({ photoCount, editor, source, loadGridSource, onClose }: GridPickerProps) {
  const { recipe } = editor;
  // A pending source has no tile to select it by, so it is always included.
  const requiredIds = source.status === 'pending' ? [source.id] : [];
  const [selectedIds, setSelectedIds] = useState(
    [...new Set([...requiredIds, ...listSourceIds(recipe)])].slice(0, photoCount),
  );
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);
  const missingCount = photoCount - selectedIds.length;
  const isOpen = useRef(true);
  useEffect(() => () => void (isOpen.current = false), []);

  async function createGrid() {
    setIsLoading(true);
    const results = await Promise.allSettled(selectedIds.map(loadGridSource));
    if (!isOpen.current) return;
    setIsLoading(false);
    const gridPhotos: GridPhoto[] = [];
    for (const [index, result] of results.entries()) {
      if (result.status === 'rejected') {
        const cause = getUserMessage(result.reason, 'It couldn’t be opened.');
        return setErrorMessage(`Photo ${index + 1} can’t be used. ${cause}`);
      }
      const arranged = recipe.gridPhotos.find((photo) => photo.source.id === result.value.id);
      gridPhotos.push(arranged ?? createGridPhoto(result.value));
    }
    editor.change({ template: 'grid', gridPhotos });
    onClose();
  }

  function changeSelection(ids: string[]) {
    if (isLoading) return;
    setErrorMessage(null);
    setSelectedIds(ids);
  }

  return (
    <>
      <PhotoPickerGrid
        selectedIds={selectedIds}
        maximumCount={photoCount}
        onChange={changeSelection}
      />
      <View style={styles.footer}>
        {errorMessage ? (
          <Text variant="secondary" color="accent" role="alert" isCentered isCompact>
            {errorMessage}
          </Text>
        ) : (
          <Text variant="secondary" color="secondaryText" isCentered isCompact>
            {selectedIds.length} of {photoCount} picked
            {selectedIds.includes(source.id) && ', including the one you’re editing'}
          </Text>
        )}
        <Button
          label={missingCount > 0 ? `Pick ${missingCount} more` : 'Make grid'}
          disabled={missingCount > 0}
          isBusy={isLoading}
          onPress={createGrid}
        />
      </View>
    </>
  );
}

/** Picks a grid's photos from the Gallery, or says how many more it needs. */
export function GridPicker(props: GridPickerProps) {
  const { photoCount, source, onClose } = props;
  const stills = useDatabaseQuery('captures', (reader) =>
    listGalleryItems(reader, 'stills', photoCount),
  );
  useBackButton(true, onClose);

  function renderContent() {
    if (stills.hasFailed) return <LoadFailedState subject="your photos" onRetry={stills.retry} />;
    if (!stills.data) return <LoadingState />;
    const availableCount = stills.data.length + (source.status === 'pending' ? 1 : 0);
    if (availableCount >= photoCount) return <PhotoSelection {...props} />;
    return (
      <EmptyState
        icon="grid-outline"
        title={`This grid needs ${photoCount} photos`}
        message={`You have ${availableCount}. Take ${formatCount(photoCount - availableCount, 'more photo')}, or choose another template.`}
        action={{ label: 'Back to templates', onPress: onClose }}
      />
    );
  }

  return (
    <>
      <NavigationBar title={`Pick ${photoCount} photos`} onBack={onClose} />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
