import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '@/theme';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface ProgressSheetProps {
  title: string;
  completedCount: number;
  totalCount: number;
  onCancel: () => void;
}

export function ProgressSheet({ title, completedCount, totalCount, onCancel }: ProgressSheetProps) {
  const colors = useColors();
  const width = `${(100 * completedCount) / Math.max(1, totalCount)}%` as const;
  return (
    <Sheet title={title} message={`${completedCount} of ${totalCount}`} onClose={onCancel}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={completedCount}
        style={[styles.bar, { backgroundColor: colors.border }]}
      >
        <View style={[styles.bar, { backgroundColor: colors.accent, width }]} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.full, height: 8 },
});
