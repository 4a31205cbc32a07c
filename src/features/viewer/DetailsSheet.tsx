import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Capture } from '@/domain/capture';
import { spacing } from '@/theme';

import { listDetails } from './captureDetails';

export function DetailsSheet({ capture, onClose }: { capture: Capture; onClose: () => void }) {
  return (
    <Sheet title="Details" onClose={onClose}>
      <RowGroup>
        {listDetails(capture).map(({ label, value }) => (
          <View key={label} accessible style={styles.detail}>
            <Text variant="secondary" color="secondaryText">
              {label}
            </Text>
            <Text variant="rowTitle" selectable>
              {value}
            </Text>
          </View>
        ))}
      </RowGroup>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
