import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { spacing, useColors } from '@/theme';

interface SelectionBarProps {
  disabled: boolean;
  onShare: () => void;
  onDelete: () => void;
}

export function SelectionBar({ disabled, onShare, onDelete }: SelectionBarProps) {
  const { card, border } = useColors();
  const common = { size: 'small', disabled } as const;
  return (
    <View style={[styles.bar, { backgroundColor: card, borderTopColor: border }]}>
      <ButtonRow>
        <Button
          {...common}
          label="Delete"
          icon="trash-outline"
          variant="secondary"
          onPress={onDelete}
        />
        <Button {...common} label="Share" icon="share-outline" onPress={onShare} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
