import type { ReactElement } from 'react';

import { PALETTES } from '../../theme/palettes.ts';
import { MapPin } from '../map/MapPin.tsx';

interface Props {
  index: number;
}

export function StopPin({ index }: Props): ReactElement {
  return <MapPin color={PALETTES.light.text} text={String(index + 1)} size={26} />;
}
