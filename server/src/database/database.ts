import { AsyncLocalStorage } from 'node:async_hooks';

import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';

import { InjectConfig, type DatabaseConfig } from '../config/server-config.ts';
import { translateDatabaseError } from './database-unavailable-error.ts';

export const CONNECTION_TIMEOUT_MS = 5000;

// A calendar date stays 'YYYY-MM-DD'; pg's default would shift it into the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly transactionClient = new AsyncLocalStorage<pg.PoolClient>();
  private readonly pool: pg.Pool;

  constructor(@InjectConfig() config: DatabaseConfig) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // Without these listeners, a connection that PostgreSQL closes would crash the process.
    const logError = (error: Error): void => this.logger.warn(`Connection lost: ${error.message}`);
    this.pool.on('error', logError);
    this.pool.on('connect', (client) => client.on('error', logError));
  }

  /** Runs `sql` in the enclosing `runTransaction` call, if there is one. */
  async query<Row extends object>(sql: string, parameters: unknown[] = []): Promise<Row[]> {
    const client = this.transactionClient.getStore() ?? this.pool;
    const result = await client.query<Row>(sql, parameters).catch(translateDatabaseError);
    return result.rows;
  }

  async queryFirst<Row extends object>(
    sql: string,
    parameters: unknown[] = [],
  ): Promise<Row | undefined> {
    return (await this.query<Row>(sql, parameters)).at(0);
  }

  /** Commits the queries that `operation` makes, or none. A nested call joins the outer one. */
  async runTransaction<T>(operation: () => Promise<T>): Promise<T> {
    if (this.transactionClient.getStore()) return operation();

    const client = await this.pool.connect().catch(translateDatabaseError);
    return this.transactionClient.run(client, async () => {
      try {
        await this.query('BEGIN');
        const result = await operation();
        await this.query('COMMIT');
        return result;
      } catch (error) {
        await this.query('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
    });
  }

  /** Sends `payload` to the listeners of every instance when the current transaction commits. */
  async sendNotification(channel: string, payload: string): Promise<void> {
    await this.query('SELECT pg_notify($1, $2)', [channel, payload]);
  }

  /** Makes other transactions that lock `key` wait for the end of this one. */
  async lockKey(key: string): Promise<void> {
    await this.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
  }

  async checkConnection(): Promise<void> {
    await this.query('SELECT 1');
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.close();
  }
}
