import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

export class DatabaseUnavailableError extends Error {}

/** Rethrows a rejection from pg: a connection failure as `DatabaseUnavailableError`. */
export function translateDatabaseError(error: NodeJS.ErrnoException): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '')) {
    throw error;
  }
  throw new DatabaseUnavailableError(`PostgreSQL is unavailable: ${error.message || error.code}`, {
    cause: error,
  });
}
