import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { App } from '../src/App.tsx';
import { Icon } from '../src/components/ui/Icon.tsx';
import { Touchable } from '../src/components/ui/Touchable.tsx';
import { AppProviders } from '../src/runtime/AppProviders.tsx';
import { sizes, spacing } from '../src/theme/metrics.ts';
import { PALETTES } from '../src/theme/palettes.ts';
import { TestStoreDialog } from './billing/TestStoreDialog.tsx';
import { DevelopmentMenu } from './menu/DevelopmentMenu.tsx';
import type { Simulation } from './simulator/simulation.ts';

interface Props {
  simulation: Simulation;
}

/** The app, with a tab at its left edge that opens the development menu. */
export function DevelopmentApp({ simulation }: Props): ReactElement {
  const { runtime } = simulation;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A new key restarts the screens, so that the Map opens in the rider's new city.
  const [appKey, setAppKey] = useState(0);
  const closeMenu = (): void => setIsMenuOpen(false);

  return (
    <>
      <App key={appKey} services={runtime.services} />
      <TestStoreDialog />
      <Touchable
        aria-label="Development menu"
        hitSlop={{ right: spacing.xs }}
        onPress={() => setIsMenuOpen(true)}
        style={styles.tab}
      >
        <Icon name="ellipsis-vertical" size={spacing.md} color={PALETTES.light.surface} />
      </Touchable>
      {isMenuOpen && (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={closeMenu}>
          <AppProviders runtime={runtime}>
            <DevelopmentMenu
              simulation={simulation}
              onRiderMoved={() => setAppKey(appKey + 1)}
              onClose={closeMenu}
            />
          </AppProviders>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // It fits in the narrowest screen margin, so it covers none of the product's controls.
  tab: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: spacing.md,
    height: sizes.ridingTarget,
    justifyContent: 'center',
    borderTopRightRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
    backgroundColor: PALETTES.light.textSecondary,
  },
});
