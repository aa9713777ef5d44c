import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HazardLayer } from '../../hooks/hazards/useHazardLayer.ts';
import { WriteStatus } from '../sync/WriteStatus.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { HazardSummary } from './HazardSummary.tsx';
import { HazardVoting } from './HazardVoting.tsx';

interface Props {
  layer: HazardLayer;
}

/** The details of the layer's selected hazard, if it has one. */
export function HazardSheet({ layer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const hazard = layer.selectedHazard;

  if (!hazard) return null;
  return (
    <Sheet title={t(`hazards.types.${hazard.type}`)} onClose={layer.clearSelection}>
      <HazardSummary hazard={hazard} />
      {hazard.unsentReport ? (
        <WriteStatus write={hazard.unsentReport} />
      ) : (
        <HazardVoting hazard={hazard} />
      )}
    </Sheet>
  );
}
