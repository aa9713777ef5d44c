import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';

export function DeleteAccountScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
