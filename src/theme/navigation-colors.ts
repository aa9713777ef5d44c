import { PALETTES, RISK_COLORS } from './palettes.ts';

/** Navigation is always dark, and read at a glance in daylight. */
export const NAVIGATION_COLORS = {
  banner: PALETTES.light.primary,
  bannerFooter: '#08554B',
  onBanner: PALETTES.light.onPrimary,
  travelledRoute: '#4A6F68',
} as const;

/** The calm colour is brighter here, so that the route stands out on the dark map. */
export const NAVIGATION_RISK_COLORS = [PALETTES.dark.primary, ...RISK_COLORS.slice(1)];
