import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fixedColors, radius, shadows } from '@/theme';

import { Icon } from './Icon';

/** The selection mark over a thumbnail. The thumbnail is the control. */
export function CheckCircle(props: { isChecked: boolean; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.circle, props.isChecked && styles.checked, props.style]}>
      {props.isChecked && <Icon name="checkmark" size={15} color="white" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    backgroundColor: 'rgba(8, 17, 27, 0.25)',
    borderColor: fixedColors.white,
    borderRadius: radius.full,
    borderWidth: 2,
    boxShadow: shadows.thumb,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  checked: { backgroundColor: fixedColors.filledButton },
});
