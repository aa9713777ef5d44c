import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';

export function TripsScreen(): ReactElement {
  return (
    <Screen isTab title="Trips">
      {null}
    </Screen>
  );
}
