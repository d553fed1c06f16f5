import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import type { Palette } from '../theme';

/** A hook for a themed style sheet, which is built once for each palette. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
