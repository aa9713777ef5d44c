import type { ReactElement } from 'react';

import { ListRow } from '../../src/components/ui/ListRow.tsx';
import { ListSection } from '../../src/components/ui/ListSection.tsx';
import { SwitchRow } from '../../src/components/ui/SwitchRow.tsx';
import { useActiveRide } from '../../src/hooks/ride/useActiveRide.ts';
import type { SimulatorSettings } from '../simulator/simulator-settings.ts';
import { ChoiceRow } from './ChoiceRow.tsx';

const PERMISSIONS = {
  Granted: 'granted',
  Approximate: 'approximate',
  Denied: 'denied',
  'Location off': 'disabled',
  'Not asked': 'undetermined',
} as const;

interface Props {
  settings: SimulatorSettings;
  onChange: (changes: Partial<SimulatorSettings>) => void;
  onWrongTurn: () => void;
  onTurnAround: () => void;
}

export function RiderSection({
  settings,
  onChange,
  onWrongTurn,
  onTurnAround,
}: Props): ReactElement {
  const isOnRoute = useActiveRide(({ progress }) => progress?.status === 'on-route');

  return (
    <ListSection title="Simulated rider">
      {isOnRoute && <ListRow title="Take a wrong turn" onPress={onWrongTurn} />}
      {isOnRoute && <ListRow title="Ride the wrong way" onPress={onTurnAround} />}
      <ChoiceRow
        title="Speed"
        choices={{ Stopped: 0, '1×': 1, '5×': 5, '20×': 20 }}
        value={settings.speedFactor}
        onChange={(speedFactor) => onChange({ speedFactor })}
      />
      <ChoiceRow
        title="GPS noise"
        choices={{ None: 0, '8 m': 8, '40 m (weak signal)': 40 }}
        value={settings.noiseM}
        onChange={(noiseM) => onChange({ noiseM })}
      />
      <ChoiceRow
        title="Location permission"
        choices={PERMISSIONS}
        value={settings.permission}
        onChange={(permission) => onChange({ permission })}
      />
      <SwitchRow
        title="Background location"
        subtitle="Applies when a ride starts"
        value={settings.hasBackgroundLocation}
        onChange={(hasBackgroundLocation) => onChange({ hasBackgroundLocation })}
      />
    </ListSection>
  );
}
