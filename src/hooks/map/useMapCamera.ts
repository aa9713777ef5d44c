import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
import { useRegions } from '../../api/regions/useRegions.ts';
import { showToast } from '../../components/feedback/show-toast.ts';
import type { MapCamera } from '../../components/map/map-camera.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectIsRiding } from '../../store/ride/ride-slice.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useEnableLocation } from '../location/useEnableLocation.ts';
import { usePositionSnapshot } from '../location/usePositionSnapshot.ts';
import { usePlaces } from '../places/usePlaces.ts';

const STREET_ZOOM = 15;
const WORLD_CAMERA: MapCamera = { center: { lat: 50, lng: 10 }, zoom: 2 };

/** `zoom` defaults to street level. */
export type MoveCamera = (target: { center: LatLng; zoom?: number }) => void;

interface MapCameraState {
  camera: MapCamera;
  moveCamera: MoveCamera;
  /** Keeps a later position from moving the map, after the rider has panned it. */
  holdCamera: () => void;
  locateRider: () => void;
}

/** Starts on the rider, or else on the last searched place, or else on a covered city. */
export function useMapCamera(): MapCameraState {
  const { t } = useTranslation();
  const { location } = useRuntime().services;
  const enableLocation = useEnableLocation();
  const { position } = usePositionSnapshot();
  const { recent } = usePlaces();
  const { data: regions } = useRegions();
  const [chosenCamera, setChosenCamera] = useState<MapCamera>();
  const isRiding = useAppSelector(selectIsRiding);

  // After a ride, the map shows where the rider has arrived.
  if (isRiding && chosenCamera) setChosenCamera(undefined);

  const defaultCenter = position ?? recent.at(0) ?? regions?.at(0)?.center;
  const defaultCamera = defaultCenter && {
    center: toLatLng(defaultCenter),
    zoom: STREET_ZOOM,
    durationMs: 0,
  };
  const camera = chosenCamera ?? defaultCamera;

  const moveCamera: MoveCamera = ({ center, zoom = STREET_ZOOM }) =>
    setChosenCamera((previous) => ({
      center: toLatLng(center),
      zoom,
      revision: (previous?.revision ?? 0) + 1,
    }));

  async function locateRider(): Promise<void> {
    if (await enableLocation()) moveCamera({ center: await location.getCurrentPosition() });
  }

  return {
    camera: camera ?? WORLD_CAMERA,
    moveCamera,
    holdCamera: () => setChosenCamera(camera),
    locateRider: () =>
      void locateRider().catch(() => showToast(t('map.location.notFound'), 'error')),
  };
}
