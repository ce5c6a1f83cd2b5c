import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { darkColors, lightColors, type Colors } from './tokens';

type ThemeChoice = 'light' | 'dark' | 'system';

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const themes = {
  light: { dark: false, colors: lightColors },
  dark: { dark: true, colors: darkColors },
} satisfies Record<string, Theme>;

/** Belongs to the phone, not the rider, so it outlasts a sign-out. */
export const useThemeChoice = create(
  persist<{ choice: ThemeChoice }>(() => ({ choice: 'system' }), {
    name: 'kitna/theme',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const chooseTheme = (choice: ThemeChoice): void => void useThemeChoice.setState({ choice });

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = (): Theme => useContext(ThemeContext);
