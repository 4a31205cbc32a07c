import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { confirmLabel, cancelLabel = 'Cancel', isBusy, onConfirm, children, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      {children}
      <ButtonRow>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={sheet.onClose}
          style={styles.button}
        />
        <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} style={styles.button} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
