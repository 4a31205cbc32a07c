import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { removePage, setPageCorners } from '@/application/documents/editPages';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { NavigationBar } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Text } from '@/components/Text';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { WHOLE_IMAGE_QUAD, type ScanPage } from '@/domain/documents/page';
import type { Quad } from '@/domain/geometry';
import { useAppContext } from '@/store/AppContextProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { spacing } from '@/theme';

import { PageLoader } from '../PageLoader';
import { ReplaceTextSheet } from '../ReplaceTextSheet';
import { CornerEditor } from './CornerEditor';

function isSameQuad(first: Quad, second: Quad): boolean {
  return first.every(({ x, y }, index) => x === second[index].x && y === second[index].y);
}

function CornerForm({ page }: { page: ScanPage }) {
  const isNewPage = useLocalSearchParams().isNewPage === 'true';
  const context = useAppContext();
  const action = useAsyncAction();
  const [quad, setQuad] = useState(page.quad);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChanged = !isSameQuad(quad, page.quad);
  const leaving = useLeaveConfirmation(hasChanged);

  const finishWith = (change: () => Promise<void>) =>
    action.run(async () => {
      await change();
      leaving.allowLeaving();
      goBack();
    }, 'The change couldn’t be saved. Try again.');
  const saveCorners = () =>
    finishWith(async () => {
      if (hasChanged) await setPageCorners(context, page, quad);
    });

  return (
    <>
      <NavigationBar title="Adjust corners" backIcon="close">
        <IconButton
          icon="expand-outline"
          label="Use the whole picture"
          onPress={() => setQuad(WHOLE_IMAGE_QUAD)}
        />
      </NavigationBar>
      <Text variant="secondary" color="secondaryText" isCentered isCompact style={styles.hint}>
        {isNewPage && isSameQuad(page.quad, WHOLE_IMAGE_QUAD)
          ? 'No page found. Drag the corners to its edges.'
          : 'Drag a corner, or move it with the arrows.'}
      </Text>
      <CornerEditor source={page.source} quad={quad} onChange={setQuad} />
      <View style={styles.buttons}>
        <ButtonRow>
          {isNewPage && (
            <Button
              label="Retake"
              variant="secondary"
              onPress={() => finishWith(() => removePage(context, page))}
            />
          )}
          <Button
            label={isNewPage ? 'Keep page' : 'Save'}
            isBusy={action.isRunning}
            onPress={hasChanged && page.isTextEdited ? () => setIsConfirming(true) : saveCorners}
          />
        </ButtonRow>
      </View>
      {isConfirming && (
        <ReplaceTextSheet
          confirmLabel="Replace"
          onConfirm={saveCorners}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {leaving.isAsking && (
        <ConfirmSheet
          title="Discard the new corners?"
          message="The page stays as it was."
          confirmLabel="Discard"
          cancelLabel="Keep adjusting"
          onConfirm={leaving.leave}
          onClose={leaving.stay}
        />
      )}
    </>
  );
}

export function CornerScreen() {
  return <PageLoader>{(page) => <CornerForm page={page} />}</PageLoader>;
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg },
  buttons: { padding: spacing.lg },
});
