import { useStore } from 'zustand';

import { requestLibraryAccess, syncPhotoLibrary } from '@/application/library/syncPhotoLibrary';
import { countQueuedForLibrary } from '@/data/captureRepository';
import { formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useDatabaseQuery } from '@/store/useDatabaseQuery';

import { Banner } from './Banner';

/** Says that kept captures are not in the photo library, and offers the fix. */
export function LibraryBanner() {
  const context = useAppContext();
  const problem = useStore(context.libraryProblem);
  const queuedCount = useDatabaseQuery('captures', countQueuedForLibrary).data;
  const action = useAsyncAction();
  if (!problem || !queuedCount) return null;

  const needsAccess = problem === 'no_access';
  const fixProblem = () =>
    needsAccess ? requestLibraryAccess(context) : syncPhotoLibrary(context, { mayPrompt: true });
  return (
    <Banner
      icon="images-outline"
      title={`${formatCount(queuedCount, 'item')} only in Jotlens`}
      message={
        needsAccess ? 'Allow access to add to your library.' : 'Copying to your library failed.'
      }
      action={{
        label: needsAccess ? 'Allow' : 'Retry',
        onPress: () => action.run(fixProblem, 'The photo library isn’t available right now.'),
      }}
    />
  );
}
