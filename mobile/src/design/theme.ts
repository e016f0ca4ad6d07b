import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Mood, type Palette } from './tokens';

/** Wrap a screen in `<MoodContext value="alaala">` and the whole kit takes Alaala's colours. */
export const MoodContext = createContext<Mood>('everyday');

export function usePalette(): Palette {
  const scheme = useColorScheme();
  return palettes[use(MoodContext)][scheme === 'dark' ? 'dark' : 'light'];
}

/** Makes a hook that gives a style sheet in the current colours, built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette): Styles => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
