import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../hooks/common/useSettings.ts';
import { useAppSelector } from '../store/hooks.ts';
import { selectIsRiding } from '../store/ride/ride-slice.ts';
import { logError } from '../utils/log-error.ts';
import { PALETTES } from './palettes.ts';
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
  const windowColor = PALETTES[useAppSelector(selectIsRiding) ? 'dark' : scheme].background;

  useEffect(() => {
    setBackgroundColorAsync(windowColor).catch(logError);
  }, [windowColor]);

  return (
    <SchemeContext value={scheme}>
      <SystemBars />
      {children}
    </SchemeContext>
  );
}
