import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';

export function TripSummaryScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  return <Screen key={route.params.tripId}>{null}</Screen>;
}
