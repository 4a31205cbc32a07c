import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { spacing, TOUCH_TARGET } from '@/theme';

interface PanelHintProps {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A row of guidance, as high as a slider. */
export function PanelHint({ text, action }: PanelHintProps) {
  return (
    <View style={[styles.row, action && styles.rowWithAction]}>
      <Text
        variant="secondary"
        color="secondaryText"
        isCentered={!action}
        isCompact
        numberOfLines={3}
        style={styles.text}
      >
        {text}
      </Text>
      {action && <Button {...action} variant="plain" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
  rowWithAction: { paddingRight: spacing.xs },
  text: { flex: 1 },
});
