import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';

export function ProfileScreen(): ReactElement {
  return (
    <Screen isTab title="Profile">
      {null}
    </Screen>
  );
}
