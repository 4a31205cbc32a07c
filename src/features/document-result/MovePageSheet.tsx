import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import type { IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';

interface MovePageSheetProps {
  pageIndex: number;
  pageCount: number;
  onMove: (targetIndex: number) => void;
  onClose: () => void;
}

/** Stays open, so that a page can be moved several steps. */
export function MovePageSheet({ pageIndex, pageCount, onMove, onClose }: MovePageSheetProps) {
  const renderButton = (label: string, icon: IconName, targetIndex: number) => (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      disabled={targetIndex === pageIndex || targetIndex < 0 || targetIndex >= pageCount}
      onPress={() => onMove(targetIndex)}
    />
  );
  return (
    <Sheet
      title="Move page"
      message={`It’s page ${pageIndex + 1} of ${pageCount}.`}
      onClose={onClose}
    >
      <ButtonRow>
        {renderButton('Earlier', 'arrow-back', pageIndex - 1)}
        {renderButton('Later', 'arrow-forward', pageIndex + 1)}
      </ButtonRow>
      <ButtonRow>
        {renderButton('First', 'play-skip-back-outline', 0)}
        {renderButton('Last', 'play-skip-forward-outline', pageCount - 1)}
      </ButtonRow>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
