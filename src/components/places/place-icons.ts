import type { PlaceKind } from '../../../core/search/place.ts';
import type { SavedPlaceKind } from '../../store/places/places.ts';
import type { IconName } from '../ui/Icon.tsx';

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  street: 'trail-sign-outline',
  address: 'location-outline',
  station: 'train-outline',
  park: 'leaf-outline',
  district: 'map-outline',
  venue: 'storefront-outline',
};

export const SAVED_PLACE_ICONS: Record<SavedPlaceKind, IconName> = {
  home: 'home',
  work: 'briefcase',
  other: 'bookmark',
};
