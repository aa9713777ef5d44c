import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useScheme } from './usePalette.ts';

/** Matches the status bar and Android's navigation bar to the scheme. The last mounted one wins. */
export function SystemBars(): ReactElement {
  const contentStyle = useScheme() === 'dark' ? 'light' : 'dark';

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
