import type { HazardType } from '../../../core/hazards/hazard.ts';
import type { IconName } from '../ui/Icon.tsx';

export const HAZARD_ICONS: Record<HazardType, IconName> = {
  pothole: 'warning',
  construction: 'material:traffic-cone',
  glass: 'material:glass-fragile',
  junction: 'material:arrow-decision',
  other: 'material:exclamation-thick',
};
