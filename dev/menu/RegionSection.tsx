import type { ReactElement } from 'react';

import type { LatLng } from '../../core/geo/lat-lng.ts';
import { useRegions } from '../../src/api/regions/useRegions.ts';
import { ListRow } from '../../src/components/ui/ListRow.tsx';
import { ListSection } from '../../src/components/ui/ListSection.tsx';

interface Props {
  onMove: (position: LatLng) => void;
}

export function RegionSection({ onMove }: Props): ReactElement | null {
  const regions = useRegions().data;
  if (!regions) return null;

  return (
    <ListSection title="Move the rider to">
      {regions.map(({ id, name, center }) => (
        <ListRow key={id} title={name} onPress={() => onMove(center)} />
      ))}
    </ListSection>
  );
}
