import { StyleSheet } from 'react-native';

import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { TOUCH_TARGET } from '@/theme';

export function AutoCaptureSwitch(props: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { isOn, onChange } = props;
  return (
    <Touchable
      label="Auto capture"
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Pill
        text={isOn ? 'Auto on' : 'Auto off'}
        icon={isOn ? 'scan' : 'hand-left-outline'}
        iconColor={isOn ? 'accent' : 'white'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-end', height: TOUCH_TARGET, justifyContent: 'center' },
});
