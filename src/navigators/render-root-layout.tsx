import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { SyncPrompts } from '../components/sync/SyncPrompts.tsx';
import { SheetHost } from '../components/ui/SheetHost.tsx';

interface Props {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** Wraps the root stack in the parts that need navigation but belong to no screen. */
export function renderRootLayout({ state, navigation, children }: Props): ReactElement {
  return (
    <SheetHost>
      {children}
      <SyncPrompts routeName={state.routes[state.index].name} navigation={navigation} />
    </SheetHost>
  );
}
