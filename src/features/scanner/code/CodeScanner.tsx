import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CameraGate } from '@/components/CameraGate';
import { spacing } from '@/theme';

import type { ScannerTabProps } from '../scannerTab';
import { CodeViewfinder } from './CodeViewfinder';
import { useCodeScanning } from './useCodeScanning';

/** The picker is outside the gate, because it works without camera access. */
export function CodeScanner(props: ScannerTabProps) {
  const scanning = useCodeScanning();
  return (
    <>
      <View style={styles.camera}>
        <CameraGate>
          <CodeViewfinder {...props} scanning={scanning} />
        </CameraGate>
      </View>
      <View style={styles.actions}>
        <Button
          label="Scan from a photo"
          icon="image-outline"
          variant="secondary"
          isBusy={scanning.isImporting}
          onPress={scanning.importImage}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  actions: { padding: spacing.lg },
});
