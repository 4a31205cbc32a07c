import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { readPagesText, sharePageImages } from '@/application/documents/shareDocument';
import { Card, RowGroup } from '@/components/Card';
import { ToolButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useExport } from '@/components/useExport';
import type { ScanPage } from '@/domain/documents/page';
import { useAppContext } from '@/store/AppContextProvider';
import { showToast } from '@/store/toastStore';
import { useAsyncAction } from '@/store/useAsyncAction';

import type { TextDrafts } from './useTextDrafts';

interface ShareToolsProps {
  pages: ScanPage[];
  pageIndex: number;
  drafts: TextDrafts;
}

/** With several pages, each tool first asks whether it is for this page or for all. */
export function ShareTools({ pages, pageIndex, drafts }: ShareToolsProps) {
  const context = useAppContext();
  const { system, sharing } = context.services;
  const action = useAsyncAction();
  const { startExport, progressSheet } = useExport();
  const page = pages[pageIndex];

  const deliverText = (pageIds: string[], deliver: (text: string) => Promise<void>) =>
    action.run(async () => {
      await drafts.saveDrafts();
      const text = await readPagesText(context, pageIds);
      if (text === '') return showToast({ message: 'There’s no text here yet.' });
      await deliver(text);
    }, 'That didn’t work. Try again, or share a PDF.');
  const copyText = async (text: string) => {
    await system.copyText(text);
    showToast({ message: 'Text copied', tone: 'success' });
  };

  const tools = [
    {
      label: 'Copy text',
      icon: 'copy-outline',
      run: (pageIds: string[]) => deliverText(pageIds, copyText),
    },
    {
      label: 'Share text',
      icon: 'text-outline',
      run: (pageIds: string[]) => deliverText(pageIds, (text) => sharing.shareText(text)),
    },
    {
      label: 'Share image',
      icon: 'image-outline',
      run: (pageIds: string[]) =>
        startExport({
          title: 'Preparing to share',
          failureMessage: 'The image couldn’t be shared. Try again.',
          async run(options) {
            await drafts.saveDrafts();
            await sharePageImages(context, { scanId: page.scanId, pageIds }, options);
          },
        }),
    },
  ] as const;
  const [openLabel, setOpenLabel] = useState<string>();
  const openTool = tools.find((tool) => tool.label === openLabel);

  function runOpenTool(selectedPages: ScanPage[]) {
    setOpenLabel(undefined);
    void openTool?.run(selectedPages.map(({ id }) => id));
  }

  return (
    <Card style={styles.tools}>
      {tools.map(({ label, icon, run }) => (
        <ToolButton
          key={label}
          label={label}
          icon={icon}
          disabled={action.isRunning}
          onPress={() => (pages.length === 1 ? run([page.id]) : setOpenLabel(label))}
        />
      ))}
      {openTool && (
        <Sheet title={openTool.label} onClose={() => setOpenLabel(undefined)}>
          <RowGroup>
            <Row
              icon="documents-outline"
              title={`All ${pages.length} pages`}
              onPress={() => runOpenTool(pages)}
            />
            <Row
              icon="document-outline"
              tone="blue"
              title={`Only page ${pageIndex + 1}`}
              onPress={() => runOpenTool([page])}
            />
          </RowGroup>
        </Sheet>
      )}
      {progressSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', paddingVertical: 2 },
});
