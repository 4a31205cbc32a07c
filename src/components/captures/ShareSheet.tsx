import { useState } from 'react';

import { findExceededLimit, type ExportFormat } from '@/application/sharing/exportLimits';
import type { SelectionSummary } from '@/data/galleryRepository';
import { formatByteCount } from '@/domain/text';

import { RowGroup } from '../Card';
import { Row, SwitchRow } from '../Row';
import { Sheet } from '../Sheet';
import { formatSelection } from './captureLabels';

interface ShareSheetProps {
  summary: SelectionSummary;
  onShare: (format: ExportFormat, includesLocation: boolean) => void;
  onClose: () => void;
}

function formatFilesTitle({ itemCount, videoCount }: SelectionSummary): string {
  if (videoCount > 0 && videoCount < itemCount) return 'Photos and videos';
  return `${videoCount === 0 ? 'Photo' : 'Video'}${itemCount === 1 ? '' : 's'}`;
}

export function ShareSheet({ summary, onShare, onClose }: ShareSheetProps) {
  const [includesLocation, setIncludesLocation] = useState(false);
  const filesTitle = formatFilesTitle(summary);
  const choices = [
    {
      format: 'files',
      icon: 'images-outline',
      tone: 'accent',
      title: filesTitle,
      subtitle: `Full size, ${formatByteCount(summary.byteCount)}`,
    },
    {
      format: 'report',
      icon: 'document-text-outline',
      tone: 'blue',
      title: 'Check-in report',
      subtitle: 'One PDF with time, place and note',
    },
    {
      format: 'archive',
      icon: 'archive-outline',
      tone: 'amber',
      title: 'ZIP with a spreadsheet',
      subtitle: `${filesTitle} and a CSV list`,
    },
  ] as const;

  return (
    <Sheet title={`Share ${formatSelection(summary)}`} onClose={onClose}>
      <RowGroup>
        {choices.map(({ format, subtitle, ...row }) => {
          const limit = findExceededLimit(format, summary);
          return (
            <Row
              key={format}
              {...row}
              subtitle={limit ? `Up to ${limit} at a time` : subtitle}
              disabled={limit !== null}
              onPress={() => onShare(format, includesLocation)}
            />
          );
        })}
      </RowGroup>
      {summary.locatedCount > 0 && (
        <RowGroup>
          <SwitchRow
            icon="location-outline"
            tone="green"
            title="Include saved location"
            subtitle={
              includesLocation ? 'On: exact coordinates are sent' : 'Off: only what the stamp shows'
            }
            isOn={includesLocation}
            onChange={setIncludesLocation}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
