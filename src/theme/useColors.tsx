import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

const ImmersiveContext = createContext(false);

/** Makes everything inside dark, whatever the system's setting is. */
export function ImmersiveTheme(props: { isEnabled?: boolean; children: ReactNode }) {
  return <ImmersiveContext value={props.isEnabled ?? true}>{props.children}</ImmersiveContext>;
}

export function useIsDark(): boolean {
  const colorScheme = useColorScheme();
  return use(ImmersiveContext) || colorScheme === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
