import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { savePageText } from '@/application/documents/editPages';
import { MAX_PAGE_TEXT_LENGTH, type ScanPage } from '@/domain/documents/page';
import { countCharacters, formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';
import { showErrorToast, showToast } from '@/store/toastStore';

export const AUTOSAVE_INTERVAL_MS = 700;

interface Draft {
  /** The page as it was when the text was typed. A later revision makes the draft obsolete. */
  page: ScanPage;
  text: string;
}

export interface TextDrafts {
  getText(page: ScanPage): string;
  isEdited(page: ScanPage): boolean;
  changeText(page: ScanPage, text: string): void;
  /** Stores what is unsaved. After a failure it stays unsaved, and the next call tries again. */
  saveDrafts(): Promise<void>;
}

/** Holds typed text, and stores it while typing, on leaving and on each change of the app state. */
export function useTextDrafts(): TextDrafts {
  const context = useAppContext();
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  const unsavedDraftsRef = useRef(new Map<string, Draft>());
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function saveDrafts() {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    const unsavedDrafts = unsavedDraftsRef.current;
    for (const [pageId, draft] of [...unsavedDrafts]) {
      await savePageText(context, draft.page, draft.text);
      if (unsavedDrafts.get(pageId) === draft) unsavedDrafts.delete(pageId);
    }
  }

  const autosaveDrafts = () =>
    saveDrafts().catch((error) => showErrorToast(error, 'Your changes couldn’t be saved.'));
  const handleLeave = useEffectEvent(autosaveDrafts);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleLeave());
    return () => {
      subscription.remove();
      void handleLeave();
    };
  }, []);

  const findDraft = (page: ScanPage) =>
    drafts[page.id]?.page.revision === page.revision ? drafts[page.id] : undefined;

  return {
    getText: (page) => findDraft(page)?.text ?? page.text,
    isEdited: (page) => page.isTextEdited || findDraft(page) !== undefined,
    changeText(page, text) {
      if (text.length > MAX_PAGE_TEXT_LENGTH && countCharacters(text) > MAX_PAGE_TEXT_LENGTH) {
        const limit = formatCount(MAX_PAGE_TEXT_LENGTH, 'character');
        return showToast({ message: `A page holds up to ${limit}.`, tone: 'error' });
      }
      const draft = { page, text };
      setDrafts((previous) => ({ ...previous, [page.id]: draft }));
      unsavedDraftsRef.current.set(page.id, draft);
      timerRef.current = timerRef.current ?? setTimeout(autosaveDrafts, AUTOSAVE_INTERVAL_MS);
    },
    saveDrafts,
  };
}
