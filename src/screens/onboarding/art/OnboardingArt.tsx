import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { OnboardingStep } from '../../../hooks/onboarding/useOnboarding.ts';
import { defineStyles } from '../../../theme/define-styles.ts';
import { radii } from '../../../theme/metrics.ts';
import { HazardScene, LocationScene, ThemeScene } from './MapScenes.tsx';
import { RiderScene } from './RiderScene.tsx';

const SCENES: Record<OnboardingStep, () => ReactElement> = {
  welcome: RiderScene,
  location: LocationScene,
  theme: ThemeScene,
  account: HazardScene,
};

interface Props {
  step: OnboardingStep;
}

/** Each scene is 360 × 360. The frame crops its edges, so its subject stays near the centre. */
export function OnboardingArt({ step }: Props): ReactElement {
  const Scene = SCENES[step];

  return (
    <View aria-hidden style={useStyles().frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Scene />
      </Svg>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    maxHeight: 480,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
  },
}));
