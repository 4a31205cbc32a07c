import { retryPage } from '@/application/documents/editPages';
import { savePageToLibrary } from '@/application/documents/shareDocument';
import { Banner } from '@/components/Banner';
import { MAX_PAGE_TEXT_LENGTH, type ScanPage } from '@/domain/documents/page';
import { formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';

import type { TextDrafts } from './useTextDrafts';

/** Says why a page's text is missing or incomplete, and offers the next step. */
export function PageNotice({ page, drafts }: { page: ScanPage; drafts: TextDrafts }) {
  const context = useAppContext();
  const action = useAsyncAction();

  const retry = () =>
    action.run(async () => {
      await drafts.saveDrafts();
      await retryPage(context, page);
    }, 'That didn’t work. Try again.');
  const saveImage = () =>
    action.run(async () => {
      if ((await savePageToLibrary(context, page.id)) === 'saved') {
        return showToast({ message: 'Saved to your photo library', tone: 'success' });
      }
      showToast({
        message: 'Photo library access is off.',
        tone: 'error',
        action: { label: 'Settings', onPress: context.services.system.openSettings },
      });
    }, 'The image couldn’t be saved. Try again.');

  if (page.status === 'render_failed') {
    return (
      <Banner
        icon="warning-outline"
        title="Couldn’t prepare this page"
        message="Try again, or retake it."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (page.status === 'recognition_failed' && !drafts.isEdited(page)) {
    return (
      <Banner
        icon="warning-outline"
        title="Couldn’t read the text"
        message="The page is saved."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (page.status !== 'ready') return null;
  if (page.text === '' && !drafts.isEdited(page)) {
    return (
      <Banner
        icon="text-outline"
        tone="blue"
        title="No text detected"
        message="Sideways? Rotate it."
        action={{ label: 'Save image', onPress: saveImage }}
      />
    );
  }
  if (!page.isTextTruncated) return null;
  return (
    <Banner
      icon="cut-outline"
      title={`Text cut at ${formatCount(MAX_PAGE_TEXT_LENGTH, 'character')}`}
      message="The image shows the whole page."
    />
  );
}
