import { ApplicationProvider } from '@ui-kitten/components';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { evaMapping, evaTheme } from './eva';
import { ThemeContext, themes, useThemeChoice } from './useTheme';

export const ThemeProvider = ({ children }: PropsWithChildren): ReactElement => {
  const { choice } = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? system : choice];
  const kittenTheme = useMemo(() => evaTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <ApplicationProvider mapping={evaMapping} theme={kittenTheme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </ApplicationProvider>
    </ThemeContext>
  );
};
