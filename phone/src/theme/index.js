import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT } from './palettes';

export * from './metrics';
export { DARK, LIGHT };

export const useColors = () => (useColorScheme() === 'dark' ? DARK : LIGHT);

/** Makes a hook that gives a StyleSheet in the phone's light or dark colours. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}
