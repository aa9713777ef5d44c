import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

export function DeviceMapView(): ReactElement {
  return <MapView provider={PROVIDER_GOOGLE} style={StyleSheet.absoluteFill} />;
}
