import { Camera, GeoJSONSource, Map as MapLibreMap, Marker } from '@maplibre/maplibre-react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import GoogleMap, { Marker as GoogleMarker, Polyline } from 'react-native-maps';

import { createTestPack } from '../../../core/testing/test-packs.ts';
import { downloadPacks } from '../../../test/offline-packs.ts';
import { renderWithRuntime } from '../../../test/render-with-runtime.tsx';
import { readBuildConfig } from '../../config/build-config.ts';
import { DeviceMapView } from './DeviceMapView.tsx';
import type { MapAdapterProps } from './map-adapter.ts';

jest.mock('../../config/build-config.ts');
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps', () => {
  // On iOS, the library checks at import that Google's view is linked.
  const { UIManager } = jest.requireActual('react-native');
  UIManager.hasViewManagerConfig = (name: string) => name === 'AIRGoogleMap';
  return jest.requireActual('react-native-maps');
});
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'MapLibreMap',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
}));

const center = { lat: 52.5, lng: 13.4 };
const padding = { top: 10, right: 0, bottom: 200, left: 0 };
const props: MapAdapterProps = {
  camera: {
    id: 'a',
    center,
    zoom: 16,
    heading: 90,
    pitch: 50,
    padding,
    durationMs: 0,
    easing: 'ease',
  },
  lines: [
    {
      id: 'route',
      points: [center, { lat: 52.6, lng: 13.5 }],
      color: '#0F8A78',
      width: 5,
      casingColor: '#FFFFFF',
    },
  ],
  markers: [
    { id: 'pin', position: center, view: <View />, accessibilityLabel: 'Pin', onPress: jest.fn() },
  ],
  isInteractive: true,
  onPan: jest.fn(),
  onLongPress: jest.fn(),
};

const setCamera = jest.spyOn(GoogleMap.prototype, 'setCamera').mockImplementation();
const getGoogleMap = () => screen.UNSAFE_getByType(GoogleMap);

function renderMap(hasKey: boolean) {
  jest
    .mocked(readBuildConfig)
    .mockReturnValue({ hasGoogleMapsKey: { ios: hasKey, android: hasKey } });
  return renderWithRuntime(<DeviceMapView {...props} />);
}

async function renderReadyGoogleMap() {
  const app = await renderMap(true);
  fireEvent(
    getGoogleMap().find(({ type }) => typeof type === 'string'),
    'mapReady',
  );
  return app;
}

async function renderWithPack() {
  const app = await renderReadyGoogleMap();
  const pack = app.server.packs.publishPack({ name: 'West', ...createTestPack(0, 4000) });
  await act(() => downloadPacks(app, pack));
  return (isOnline: boolean) => act(() => app.services.connectivity.setOnline(isOnline));
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('the Google map', () => {
  it('uses the Google provider', async () => {
    await renderMap(true);

    expect(getGoogleMap().props.provider).toBe('google');
  });

  it('moves the camera in its own zoom scale', async () => {
    await renderReadyGoogleMap();

    expect(setCamera).toHaveBeenCalledWith({
      center: { latitude: 52.5, longitude: 13.4 },
      zoom: 17,
      heading: 90,
      pitch: 50,
    });
  });

  it('draws a line over its casing', async () => {
    await renderReadyGoogleMap();

    expect(screen.UNSAFE_getAllByType(Polyline).map((line) => line.props)).toMatchObject([
      { strokeWidth: 9, zIndex: 0 },
      { strokeWidth: 5, zIndex: 1, strokeColor: '#0F8A78ff' },
    ]);
  });

  it('reports a pressed marker', async () => {
    await renderReadyGoogleMap();

    fireEvent.press(screen.UNSAFE_getByType(GoogleMarker));

    expect(props.markers[0].onPress).toHaveBeenCalled();
  });

  it('reports a pan only for a gesture', async () => {
    await renderReadyGoogleMap();

    for (const isGesture of [false, true])
      fireEvent(getGoogleMap(), 'regionChangeStart', {}, { isGesture });

    expect(props.onPan).toHaveBeenCalledTimes(1);
  });
});

describe('the vector map, without a Google key', () => {
  beforeEach(() => renderMap(false));

  it('draws the tiles of the server', () => {
    expect(screen.UNSAFE_getByType(MapLibreMap).props.mapStyle.sources).toHaveProperty('server');
  });

  it('draws the lines', () => {
    expect(screen.UNSAFE_getByType(GeoJSONSource).props.data.features).toMatchObject([
      { properties: { id: 'route', width: 5 } },
    ]);
  });

  it('reports a pressed marker', () => {
    fireEvent.press(screen.UNSAFE_getByType(Marker), { stopPropagation: jest.fn() });

    expect(props.markers[0].onPress).toHaveBeenCalled();
  });

  it('reports the position of a long press', () => {
    fireEvent(screen.UNSAFE_getByType(MapLibreMap), 'longPress', {
      nativeEvent: { lngLat: [13.4, 52.5] },
    });

    expect(props.onLongPress).toHaveBeenCalledWith(center);
  });
});

describe('switching maps', () => {
  it('draws the ready pack when the network is lost', async () => {
    const setOnline = await renderWithPack();

    setOnline(false);

    expect(screen.UNSAFE_getByType(MapLibreMap).props.mapStyle.sources).toHaveProperty('west');
  });

  it('keeps the camera of a ride', async () => {
    const setOnline = await renderWithPack();

    setOnline(false);

    expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toEqual({
      center: [13.4, 52.5],
      zoom: 16,
      bearing: 90,
      pitch: 50,
      padding,
    });
  });

  it('keeps the position that the rider panned to', async () => {
    const setOnline = await renderWithPack();
    const camera = { center: { latitude: 48, longitude: 2 }, zoom: 13, heading: 0, pitch: 0 };
    jest.spyOn(GoogleMap.prototype, 'getCamera').mockResolvedValue(camera);
    fireEvent(getGoogleMap(), 'regionChangeStart', {}, { isGesture: true });
    await act(async () => fireEvent(getGoogleMap(), 'regionChangeComplete', {}));

    setOnline(false);

    expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toMatchObject({
      center: [2, 48],
      zoom: 12,
    });
  });

  it('does not return to Google when the network does', async () => {
    const setOnline = await renderWithPack();

    setOnline(false);
    setOnline(true);

    expect(screen.UNSAFE_queryByType(GoogleMap)).toBeNull();
  });

  it('replaces a Google map that never becomes ready', async () => {
    jest.useFakeTimers();
    await renderMap(true);

    await act(() => jest.advanceTimersByTimeAsync(6000));

    expect(screen.UNSAFE_queryByType(MapLibreMap)).not.toBeNull();
  });
});
