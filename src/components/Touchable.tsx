import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and shows presses and being disabled. */
export function Touchable({ label, style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
    />
  );
}
