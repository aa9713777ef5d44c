import { useSyncExternalStore, type ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../src/components/ui/AppText.tsx';
import { IconButton } from '../../src/components/ui/IconButton.tsx';
import { ListSection } from '../../src/components/ui/ListSection.tsx';
import { SwitchRow } from '../../src/components/ui/SwitchRow.tsx';
import { useAppSelector } from '../../src/store/hooks.ts';
import { selectIsRiding } from '../../src/store/ride/ride-slice.ts';
import { defineStyles } from '../../src/theme/define-styles.ts';
import { spacing } from '../../src/theme/metrics.ts';
import type { Simulation } from '../simulator/simulation.ts';
import { RegionSection } from './RegionSection.tsx';
import { RiderSection } from './RiderSection.tsx';
import { TestLoginSection } from './TestLoginSection.tsx';

const IS_PHONE = Platform.OS !== 'web';

interface Props {
  simulation: Simulation;
  onRiderMoved: () => void;
  onClose: () => void;
}

export function DevelopmentMenu({ simulation, onRiderMoved, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { simulator, rider } = simulation;
  const settings = useSyncExternalStore(simulator.subscribe, simulator.getSettings);
  const isRiding = useAppSelector(selectIsRiding);
  const isSimulated = !IS_PHONE || !settings.usesDeviceLocation;

  return (
    <SafeAreaView style={styles.menu}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          Development
        </AppText>
        <IconButton icon="close" label="Close development menu" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {isSimulated && !isRiding && (
          <RegionSection
            onMove={(position) => {
              simulator.updateSettings({ position });
              onRiderMoved();
              onClose();
            }}
          />
        )}
        <ListSection title="Phone">
          <SwitchRow
            title="Airplane mode"
            value={settings.isAirplaneMode}
            onChange={(isAirplaneMode) => simulator.updateSettings({ isAirplaneMode })}
          />
          {IS_PHONE && !isRiding && (
            <SwitchRow
              title="Simulate location"
              value={isSimulated}
              onChange={(value) => simulator.updateSettings({ usesDeviceLocation: !value })}
            />
          )}
        </ListSection>
        {isSimulated && (
          <RiderSection
            settings={settings}
            onChange={(changes) => simulator.updateSettings(changes)}
            onWrongTurn={() => {
              rider.takeWrongTurn();
              onClose();
            }}
            onTurnAround={() => {
              rider.turnAround();
              onClose();
            }}
          />
        )}
        <TestLoginSection />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = defineStyles((palette) => ({
  menu: { flex: 1, backgroundColor: palette.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  content: { gap: spacing.xl, padding: spacing.lg },
}));
