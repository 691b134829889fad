import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from './tokens';

const Scheme = createContext('light');

export function SchemeProvider({ children }) {
  return <Scheme value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</Scheme>;
}

export const usePalette = () => PALETTES[useContext(Scheme)];

/** Turns `palette => styles` into a hook that gives the current theme's style sheet. */
export function themedStyles(build) {
  const sheets = new Map();
  const sheetFor = (palette) =>
    sheets.get(palette) ?? sheets.set(palette, StyleSheet.create(build(palette))).get(palette);
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
