import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors } from './tokens';

export * from './tokens';

export type Tone = 'accent' | 'danger' | 'warning';

export function useTheme() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: palettes[scheme] } as const;
}

/** Makes a hook that returns a style sheet in the system's colours. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (colors: Colors) => T,
) {
  const sheets = {
    dark: StyleSheet.create(define(palettes.dark)),
    light: StyleSheet.create(define(palettes.light)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
