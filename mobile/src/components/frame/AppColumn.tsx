import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles, usePalette } from '@/design/theme';
import { size } from '@/design/tokens';

import { Masthead } from './Masthead';

/** Fills a phone, and is a centred phone-width column in a wider window. */
export function AppColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: usePalette().page },
  };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <View style={styles.window}>
        <Masthead />
        <View role="main" style={styles.column}>
          {children}
        </View>
      </View>
    </ThemeProvider>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colours.primarySoft },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colours.page,
    boxShadow: `0 0 0 1px ${colours.border}`,
  },
}));
