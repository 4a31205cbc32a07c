import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fixedColors, radius } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

const SHUTTER_SIZE = 76;

interface ShutterButtonProps extends Omit<TouchableProps, 'children'> {
  /** Changes the disc inside the ring, for example to a red square while recording. */
  discStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function ShutterButton({ discStyle, children, style, ...rest }: ShutterButtonProps) {
  return (
    <Touchable {...rest} style={[styles.ring, style]}>
      <View style={[styles.disc, discStyle]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    borderColor: fixedColors.white,
    borderRadius: radius.full,
    borderWidth: 4,
    height: SHUTTER_SIZE,
    justifyContent: 'center',
    width: SHUTTER_SIZE,
  },
  disc: {
    alignItems: 'center',
    backgroundColor: fixedColors.white,
    borderRadius: radius.full,
    height: SHUTTER_SIZE - 15,
    justifyContent: 'center',
    width: SHUTTER_SIZE - 15,
  },
});
