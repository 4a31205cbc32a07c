import { router, useNavigation } from 'expo-router';

import { saveEdit } from '@/application/editor/saveEdit';
import { shareEdit } from '@/application/editor/shareEdit';
import { goBack } from '@/components/navigation';
import { useExport } from '@/components/useExport';
import type { Capture } from '@/domain/capture';
import type { Recipe } from '@/domain/editor/recipe';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';

/** Save and Share. After a failure the screen stays as it is. */
export function useEditOutput(source: Capture, recipe: Recipe, allowLeaving: () => void) {
  const context = useAppContext();
  const navigation = useNavigation();
  const saving = useAsyncAction();
  const { startExport, progressSheet } = useExport();

  async function saveAndLeave() {
    const output = await saveEdit(context, recipe);
    context.services.haptics.play('success');
    showToast({ message: 'Saved to Gallery as a new photo', tone: 'success' });
    if (!navigation.isFocused()) return;
    allowLeaving();
    // A pending source still waits for its decision in Review.
    if (source.status === 'pending') goBack();
    else router.dismissTo({ pathname: '/viewer', params: { id: output.id } });
  }

  return {
    isSaving: saving.isRunning,
    progressSheet,
    save: () => void saving.run(saveAndLeave, 'Couldn’t save. Your changes are still here.'),
    share: () =>
      void startExport({
        title: 'Preparing your photo',
        failureMessage: 'Couldn’t share. Your changes are still here.',
        run: (options) => shareEdit(context, recipe, options),
      }),
  };
}
