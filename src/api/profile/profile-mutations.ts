import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { invalidateActivity } from '../activity-keys.ts';
import { readData, type ApiClient, type Schemas } from '../api-client.ts';

const EXPORT_FILE_NAME = 'calmlane-data.json';

export function useUpdateAccount(): UseMutationResult<
  Schemas['UserDto'],
  Error,
  Schemas['UserChangesDto']
> {
  const { api, queryClient, session } = useRuntime();
  return useMutation({
    mutationFn: (body) => readData(api.PATCH('/v1/me', { body })),
    onSuccess: (user) => {
      session.updateUser(user);
      void invalidateActivity(queryClient);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await api.DELETE('/v1/me');
      await session.removeDeletedAccount();
    },
  });
}

/** Offers all of the rider's data as one JSON file through the share sheet. */
export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const account = await readData(api.GET('/v1/me/export'));
      const text = JSON.stringify({ ...account, trips: await downloadTrips(api) });
      await services.sharing.shareFile(EXPORT_FILE_NAME, text, 'application/json');
    },
  });
}

async function downloadTrips(api: ApiClient, cursor?: string): Promise<Schemas['TripDto'][]> {
  const page = await readData(api.GET('/v1/me/export/trips', { params: { query: { cursor } } }));
  return [...page.items, ...(page.nextCursor ? await downloadTrips(api, page.nextCursor) : [])];
}
