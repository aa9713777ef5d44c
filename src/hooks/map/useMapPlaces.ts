import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { Pin } from '../../api/places/usePinPlace.ts';
import type { NamedPlace } from '../../store/places/places.ts';
import { useLocationPermission } from '../location/useLocationPermission.ts';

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
export function useMapPlaces(moveCamera: (target: { center: LatLng }) => void): MapPlaces {
  const navigation = useNavigation();
  const { canLocate } = useLocationPermission();
  const [isSearching, setIsSearching] = useState(false);
  const [pin, setPin] = useState<Pin>();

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
    dropPin: setPin,
    removePin: () => setPin(undefined),
    planRouteTo,
  };
}
