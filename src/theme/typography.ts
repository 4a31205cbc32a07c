import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` for loaded fonts. */
export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const typography = {
  pageTitle: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

/** The font scale limit for text in bars and over the viewfinder, which cannot grow or scroll. */
export const COMPACT_FONT_SCALE = 1.25;
