import { useEffect, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from '../../config/theme';
import { ReducedMotionContext } from '../../hooks/useReducedMotion';

/** Follows the system's dark mode and reduced motion settings. */
export default function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </ReducedMotionContext>
  );
}
