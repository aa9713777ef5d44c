import { useAppSelector } from '../../store/hooks.ts';
import type { User } from '../../store/session/session-slice.ts';

/** Returns the signed-in rider, or undefined for a guest. */
export function useCurrentUser(): User | undefined {
  return useAppSelector((state) => state.session.user);
}
