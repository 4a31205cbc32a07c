import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  movePage,
  removePage,
  rotatePage,
  setDocumentScript,
  setPageLook,
} from '@/application/documents/editPages';
import { RowGroup } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ToolButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { ScanPage } from '@/domain/documents/page';
import type { OcrScript } from '@/domain/settings';
import { useAppContext } from '@/store/AppContextProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useResolvedValue } from '@/store/useResolvedValue';
import { spacing } from '@/theme';

import { MovePageSheet } from './MovePageSheet';
import { ReplaceTextSheet } from './ReplaceTextSheet';
import type { TextDrafts } from './useTextDrafts';

const LOOK_OPTIONS = [
  { value: 'auto', label: 'Auto', description: 'White paper, no shadows' },
  { value: 'original', label: 'Original', description: 'As photographed' },
  { value: 'greyscale', label: 'Greyscale' },
  { value: 'blackAndWhite', label: 'Black and white' },
] as const;

const SCRIPT_LABELS: Record<OcrScript, string> = {
  latin: 'Latin',
  chinese: 'Chinese',
  devanagari: 'Devanagari',
  japanese: 'Japanese',
  korean: 'Korean',
};

interface PageToolsProps {
  pages: ScanPage[];
  pageIndex: number;
  drafts: TextDrafts;
}

export function PageTools({ pages, pageIndex, drafts }: PageToolsProps) {
  const context = useAppContext();
  const action = useAsyncAction();
  const page = pages[pageIndex];
  const scripts = useResolvedValue(() => context.services.textRecognizer.getSupportedScripts());
  const [sheet, setSheet] = useState<'look' | 'more' | 'script' | 'move' | 'remove'>();
  const [question, setQuestion] = useState<{ confirmLabel: string; onConfirm: () => void }>();
  const closeSheet = () => setSheet(undefined);

  const runChange = (change: () => unknown) =>
    action.run(async () => {
      await drafts.saveDrafts();
      await change();
    }, 'The change couldn’t be saved. Try again.');

  function replaceText(affectedPages: ScanPage[], confirmLabel: string, change: () => unknown) {
    const onConfirm = () => void runChange(change);
    if (affectedPages.some(drafts.isEdited)) setQuestion({ confirmLabel, onConfirm });
    else onConfirm();
  }

  const openCorners = () =>
    router.navigate({ pathname: '/document/corners', params: { pageId: page.id } });
  const openRetake = () =>
    router.navigate({
      pathname: '/scanner',
      params: { tab: 'document', documentId: page.scanId, replacedPageId: page.id },
    });

  return (
    <View style={styles.tools}>
      <ToolButton
        icon="refresh-outline"
        label="Rotate"
        onPress={() => replaceText([page], 'Rotate page', () => rotatePage(context, page))}
      />
      <ToolButton icon="crop-outline" label="Corners" onPress={() => runChange(openCorners)} />
      <ToolButton icon="contrast-outline" label="Look" onPress={() => setSheet('look')} />
      <ToolButton
        icon="camera-outline"
        label="Retake"
        onPress={() => replaceText([page], 'Retake page', openRetake)}
      />
      <ToolButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('more')} />

      {sheet === 'look' && (
        <ChoiceSheet
          title={`Look of page ${pageIndex + 1}`}
          options={LOOK_OPTIONS}
          value={page.look}
          onChange={(look) =>
            look !== page.look && runChange(() => setPageLook(context, page, look))
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'more' && (
        <Sheet title={`Page ${pageIndex + 1} of ${pages.length}`} onClose={closeSheet}>
          <RowGroup>
            <Row
              icon="language-outline"
              tone="blue"
              title="Script of the text"
              value={SCRIPT_LABELS[page.script]}
              onPress={() => setSheet('script')}
            />
            <Row
              icon="swap-horizontal"
              tone="green"
              title="Move page"
              disabled={pages.length === 1}
              onPress={() => setSheet('move')}
            />
            <Row
              icon="trash-outline"
              title="Remove page"
              disabled={pages.length === 1}
              onPress={() => setSheet('remove')}
            />
          </RowGroup>
        </Sheet>
      )}
      {sheet === 'script' && (
        <ChoiceSheet
          title="Script of the text"
          message="Every page is read again. Latin covers English and most European languages."
          options={(scripts ?? [page.script]).map((value) => ({
            value,
            label: SCRIPT_LABELS[value],
          }))}
          value={page.script}
          onChange={(script) =>
            pages.some((other) => other.script !== script) &&
            replaceText(pages, 'Read again', () => setDocumentScript(context, page.scanId, script))
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'move' && (
        <MovePageSheet
          pageIndex={pageIndex}
          pageCount={pages.length}
          onMove={(targetIndex) => runChange(() => movePage(context, page, targetIndex))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={`Remove page ${pageIndex + 1}?`}
          message="Its image and text will be removed from this phone."
          confirmLabel="Remove"
          onConfirm={() => {
            closeSheet();
            void runChange(() => removePage(context, page));
          }}
          onClose={closeSheet}
        />
      )}
      {question && <ReplaceTextSheet {...question} onClose={() => setQuestion(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', marginVertical: -spacing.sm },
});
