import type { PoiCategory } from '../../../core/poi/poi.ts';
import type { IconName } from '../ui/Icon.tsx';

export const POI_ICONS: Record<PoiCategory, IconName> = {
  parking: 'material:parking',
  rental: 'bicycle',
  repair: 'construct',
  water: 'water',
  toilet: 'material:human-male-female',
  transit: 'train',
};
