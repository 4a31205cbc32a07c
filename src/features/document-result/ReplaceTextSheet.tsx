import { ConfirmSheet } from '@/components/ConfirmSheet';

interface ReplaceTextSheetProps {
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a change that recognizes edited text anew. */
export function ReplaceTextSheet({ confirmLabel, onConfirm, onClose }: ReplaceTextSheetProps) {
  return (
    <ConfirmSheet
      title="Replace your edits?"
      message="The text will be read again, and the changes you made to it will be lost."
      confirmLabel={confirmLabel}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onClose={onClose}
    />
  );
}
