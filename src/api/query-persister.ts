import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

import type { RuntimeBase, RuntimeProcess } from '../runtime/runtime-base.ts';
import { logError } from '../utils/log-error.ts';

const CACHE_PATH = 'query-cache-v1.json';
const MAX_AGE_MS = 14 * millisecondsInDay;

/** Spread into a query's options to keep its last value across restarts. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: MAX_AGE_MS };

/** Keeps the last value of each persisted query in a file, for a start without a network. */
export class QueryPersister implements RuntimeProcess {
  private unsubscribe?: () => void;

  constructor(private readonly dependencies: RuntimeBase) {}

  async start(): Promise<void> {
    const { queryClient, services } = this.dependencies;
    const persister = createAsyncStoragePersister({
      key: CACHE_PATH,
      serialize: serializeWithoutErrors,
      storage: {
        getItem: (path) => services.files.readText(path),
        setItem: (path, text) => services.files.write(path, text),
        removeItem: (path) => services.files.remove(path),
      },
    });

    // An unreadable cache is removed, and its data is fetched again.
    await persistQueryClientRestore({
      queryClient,
      persister,
      maxAge: MAX_AGE_MS,
      hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
    }).catch(logError);

    const dehydrateOptions = { shouldDehydrateQuery: shouldPersistQuery };
    this.unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const isDataChange =
        event.type === 'removed' ||
        (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
      if (isDataChange && event.query.meta?.isPersisted) {
        void persistQueryClientSave({ queryClient, persister, dehydrateOptions });
      }
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.dependencies.queryClient.clear();
  }
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
}

/** A query whose refetch failed still holds its last value, which is restored as a success. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
