import type { RouteMode } from '../../../core/routing/route-request.ts';
import { useSettings } from '../common/useSettings.ts';
import { useCoolAccess } from './useCoolAccess.ts';

/** Returns the rider's default mode, or Safe while that mode is locked. */
export function useDefaultMode(): RouteMode {
  const { defaultMode } = useSettings();
  const { isAllowed } = useCoolAccess();
  return defaultMode === 'cool' && !isAllowed ? 'safe' : defaultMode;
}
