import { useAppDispatch, useAppSelector } from '../../store/hooks.ts';
import { updateSettings } from '../../store/settings/settings-slice.ts';
import type { Settings } from '../../store/settings/settings.ts';

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  return (changes) => void dispatch(updateSettings(changes));
}
