import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme } from 'react-native-paper';
import { darkTheme, lightTheme } from '../config/theme';

const getStyles = weakMapMemoize((createStyles, isDark) =>
  createStyles(isDark ? darkTheme : lightTheme),
);

/** Returns `createStyles(theme)`, computed once per theme for all instances of a component. */
export default function useThemedStyles(createStyles) {
  return getStyles(createStyles, useTheme().dark);
}
