import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CameraGate } from '@/components/CameraGate';
import { NavigationBar } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsScreenVisible } from '@/store/useIsForeground';

import { CodeScanner } from './code/CodeScanner';
import { DocumentScanner } from './document/DocumentScanner';

const TABS_WIDTH = 204;
const TABS = [
  { value: 'code', label: 'Code' },
  { value: 'document', label: 'Document' },
] as const;

export function ScannerScreen() {
  const tab = useLocalSearchParams().tab === 'document' ? 'document' : 'code';
  const isVisible = useIsScreenVisible();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchRequested, setIsTorchRequested] = useState(false);
  const isTorchOn = isTorchRequested && hasTorch && isVisible;
  const tabProps = { isTorchOn, onTorchAvailabilityChange: setHasTorch };

  return (
    <Screen variant="immersive">
      <NavigationBar
        backIcon="close"
        title={
          <SegmentedControl
            label="What to scan"
            options={TABS}
            value={tab}
            onChange={(value) => router.setParams({ tab: value })}
            width={TABS_WIDTH}
          />
        }
      >
        {hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label="Torch"
            isOn={isTorchOn}
            onPress={() => setIsTorchRequested(!isTorchOn)}
          />
        )}
      </NavigationBar>
      {tab === 'code' ? (
        <CodeScanner {...tabProps} />
      ) : (
        <CameraGate>
          <DocumentScanner {...tabProps} />
        </CameraGate>
      )}
    </Screen>
  );
}
