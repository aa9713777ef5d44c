import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';

export function CommunityScreen(): ReactElement {
  return (
    <Screen isTab title="Community">
      {null}
    </Screen>
  );
}
