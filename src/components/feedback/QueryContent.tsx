import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorPanel } from './ErrorPanel.tsx';
import { StaleNotice } from './StaleNotice.tsx';

interface Props<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, failed or stale state. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { data, error, dataUpdatedAt, refetch } = query;
  if (data === undefined) return error ? <ErrorPanel error={error} onRetry={refetch} /> : skeleton;

  return (
    <>
      {error && <StaleNotice updatedAt={dataUpdatedAt} onRetry={refetch} />}
      {children?.(data)}
    </>
  );
}
