import { screen } from '@testing-library/react-native';

import type { MapAdapterProps } from '../src/services/map/map-adapter.ts';
import { FakeMapView } from './fakes/FakeMapView.tsx';

/** Returns the camera, lines, markers and event handlers of the topmost map. */
export function getMapProps(): MapAdapterProps {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props as MapAdapterProps;
}
