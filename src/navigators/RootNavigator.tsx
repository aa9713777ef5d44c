import {
  createStaticNavigation,
  DefaultTheme,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { usePalette, useScheme } from '../theme/usePalette.ts';
import { rootStack } from './root-stack.ts';

const Navigation = createStaticNavigation(rootStack);

interface Props {
  initialState?: InitialState;
}

export function RootNavigator({ initialState }: Props): ReactElement {
  const { primary, background, surface, text, border, danger } = usePalette();
  const theme: Theme = {
    dark: useScheme() === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };

  return (
    <Navigation theme={theme} initialState={initialState} documentTitle={{ enabled: false }} />
  );
}
