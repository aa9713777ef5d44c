import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from './palettes.ts';

/** Provide a value to fix the scheme of a subtree, as Navigation does. */
export const SchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
