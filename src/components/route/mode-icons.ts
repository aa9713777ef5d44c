import type { RouteMode } from '../../../core/routing/route-request.ts';
import type { IconName } from '../ui/Icon.tsx';

export const MODE_ICONS: Record<RouteMode, IconName> = {
  safe: 'shield-checkmark',
  fast: 'flash',
  flat: 'trending-down',
  cool: 'leaf',
};
