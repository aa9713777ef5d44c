import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { logError } from '../utils/log-error.ts';
import { usePalette, useScheme } from './usePalette.ts';

/** Matches the status bar, Android's navigation bar and the window to the current scheme. */
export function SystemBars(): ReactElement {
  const { background } = usePalette();
  const contentStyle = useScheme() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    setBackgroundColorAsync(background).catch(logError);
  }, [background]);

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
