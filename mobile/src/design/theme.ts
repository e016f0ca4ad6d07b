import { createContext, use } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { palettes, type Mood, type Palette } from './tokens';

/** Wrap a screen in `<MoodContext value="alaala">` and the whole kit takes Alaala's colours. */
export const MoodContext = createContext<Mood>('everyday');

// One listener for the whole app. In browsers `useColorScheme` adds one at every render.
export const useIsDark = create<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

export function usePalette(): Palette {
  return palettes[use(MoodContext)][useIsDark() ? 'dark' : 'light'];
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
