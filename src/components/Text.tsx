import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { COMPACT_FONT_SCALE, fixedColors, typography, useColors, type Colors } from '@/theme';

export type ColorName = keyof Colors | keyof typeof fixedColors;

export function useColor(name: ColorName): string {
  return { ...useColors(), ...fixedColors }[name];
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for timers and counters. */
  isTabular?: boolean;
  /** Limits the font scale, for text in a bar of fixed height. */
  isCompact?: boolean;
}

export function Text(props: TextProps) {
  const { variant = 'body', color = 'text', isCentered, isTabular, isCompact, ...rest } = props;
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : 2}
      {...rest}
      style={[
        typography[variant],
        { color: useColor(color) },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        rest.style,
      ]}
    />
  );
}
