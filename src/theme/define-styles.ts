import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palettes.ts';
import { useScheme } from './usePalette.ts';

/** Builds a style sheet for each scheme, and returns the hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useScheme()];
  };
}
