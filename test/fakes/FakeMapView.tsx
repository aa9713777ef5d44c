import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapAdapterProps } from '../../src/services/map/map-adapter.ts';

/** Renders each marker as a control. Tests read the other props through `getMapProps`. */
export function FakeMapView({ markers }: MapAdapterProps): ReactElement {
  return (
    <View>
      {markers.map(({ id, accessibilityLabel, onPress }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
