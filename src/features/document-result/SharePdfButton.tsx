import { useState } from 'react';

import { shareDocumentPdf } from '@/application/documents/shareDocument';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { RadioRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useExport } from '@/components/useExport';
import type { ScanPage } from '@/domain/documents/page';
import { getDefaultPaperSize } from '@/domain/documents/pdfPageLayout';
import { formatCount } from '@/domain/text';
import { useAppContext } from '@/store/AppContextProvider';

import type { TextDrafts } from './useTextDrafts';

const PAPER_OPTIONS = [
  { value: 'a4', title: 'A4', subtitle: '210 × 297 mm' },
  { value: 'letter', title: 'Letter', subtitle: '8.5 × 11 in' },
  { value: 'original', title: 'Page’s own size', subtitle: 'Its shape, without margins' },
] as const;

export function SharePdfButton({ pages, drafts }: { pages: ScanPage[]; drafts: TextDrafts }) {
  const context = useAppContext();
  const { startExport, progressSheet } = useExport();
  const [isOpen, setIsOpen] = useState(false);
  const [paperSize, setPaperSize] = useState(() =>
    getDefaultPaperSize(context.services.system.getLanguageTag()),
  );
  const unpreparedIndex = pages.findIndex((page) => page.status === 'render_failed');
  const unreadCount = pages.filter(
    (page) => page.status === 'recognition_failed' && drafts.getText(page) === '',
  ).length;

  function sharePdf() {
    setIsOpen(false);
    void startExport({
      title: 'Creating the PDF',
      failureMessage: 'The PDF couldn’t be shared. Try again.',
      async run(options) {
        await drafts.saveDrafts();
        await shareDocumentPdf(context, { scanId: pages[0].scanId, paperSize }, options);
      },
    });
  }

  return (
    <>
      <Button label="Share PDF" icon="document-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Share as PDF"
          message={`${formatCount(pages.length, 'page')}, with searchable text. Editing the text doesn’t change the images.`}
          onClose={() => setIsOpen(false)}
        >
          {unpreparedIndex >= 0 && (
            <Banner
              icon="warning-outline"
              title={`Page ${unpreparedIndex + 1} isn’t ready`}
              message="Try it again, retake it or remove it first."
            />
          )}
          {unreadCount > 0 && (
            <Banner
              icon="warning-outline"
              title={`${formatCount(unreadCount, 'page')} couldn’t be read`}
              message="The PDF will show the image, but a search won’t find its text."
            />
          )}
          <RowGroup>
            {PAPER_OPTIONS.map(({ value, ...texts }) => (
              <RadioRow
                key={value}
                {...texts}
                isSelected={value === paperSize}
                onSelect={() => setPaperSize(value)}
              />
            ))}
          </RowGroup>
          <Button
            label="Share"
            icon="share-outline"
            disabled={unpreparedIndex >= 0}
            onPress={sharePdf}
          />
        </Sheet>
      )}
      {progressSheet}
    </>
  );
}
