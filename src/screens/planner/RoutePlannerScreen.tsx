import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';
import type { NamedPlace } from '../../store/places/places.ts';

type Props = StaticScreenProps<{ destination: NamedPlace }>;

export function RoutePlannerScreen({ route }: Props): ReactElement {
  return <Screen title={route.params.destination.name}>{null}</Screen>;
}
