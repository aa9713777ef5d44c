import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';

export function MapScreen(): ReactElement {
  return (
    <Screen isTab title="Map">
      {null}
    </Screen>
  );
}
