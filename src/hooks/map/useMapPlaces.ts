import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { Pin } from '../../api/places/usePinPlace.ts';
import type { MapViewport } from '../../services/map/map-adapter.ts';
import type { NamedPlace } from '../../store/places/places.ts';
import { useLocationPermission } from '../location/useLocationPermission.ts';
import type { MoveCamera } from './useMapCamera.ts';

interface MapPlaces {
  isSearching: boolean;
  openSearch: () => void;
  closeSearch: () => void;
  selectResult: (place: NamedPlace) => void;
  pin?: Pin;
  dropPin: (position: LatLng) => void;
  removePin: () => void;
  planRouteTo: (destination: NamedPlace) => void;
}

/** The two ways from the Map to a destination: the search and a dropped pin. */
export function useMapPlaces(viewport: MapViewport | undefined, moveCamera: MoveCamera): MapPlaces {
  const navigation = useNavigation();
  const { canLocate } = useLocationPermission();
  const [isSearching, setIsSearching] = useState(false);
  const [pin, setPin] = useState<Pin>();

  function dropPin(position: LatLng): void {
    setPin(position);
    // The pin's card would cover a pin in the lower half of the map.
    if (viewport && position.lat < viewport.center.lat) {
      moveCamera({ center: position, zoom: viewport.zoom });
    }
  }

  function planRouteTo(destination: NamedPlace): void {
    setPin(undefined);
    navigation.navigate('RoutePlanner', { destination });
  }

  function selectResult(place: NamedPlace): void {
    setIsSearching(false);
    if (canLocate) {
      planRouteTo(place);
    } else {
      setPin(place);
      moveCamera({ center: place });
    }
  }

  return {
    isSearching,
    openSearch: () => setIsSearching(true),
    closeSearch: () => setIsSearching(false),
    selectResult,
    pin,
    dropPin,
    removePin: () => setPin(undefined),
    planRouteTo,
  };
}
