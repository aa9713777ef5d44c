import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../hooks/common/useSettings.ts';
import { SystemBars } from './SystemBars.tsx';
import { SchemeContext } from './usePalette.ts';

interface Props {
  children: ReactNode;
}

/** Applies the rider's theme setting to the app and the system bars. */
export function AppTheme({ children }: Props): ReactElement {
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  return (
    <SchemeContext value={scheme}>
      <SystemBars />
      {children}
    </SchemeContext>
  );
}
