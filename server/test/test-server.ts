import { randomUUID } from 'node:crypto';

import type { NestExpressApplication } from '@nestjs/platform-express';
import supertest from 'supertest';
import { afterAll, beforeAll } from 'vitest';

import { createDevelopmentConfig } from '../dev/development-config.ts';
import { MailServer } from '../dev/mail/mail-server.ts';
import { importSampleRegion } from '../dev/sample-region/import-sample-region.ts';
import { AppModule } from '../src/app.module.ts';
import { SessionsService } from '../src/auth/sessions.service.ts';
import type { Environment } from '../src/config/parse-environment.ts';
import { createApplication } from '../src/create-application.ts';
import { Database } from '../src/database/database.ts';
import type { UserDto } from '../src/users/dto/user.dto.ts';
import { UsersRepository } from '../src/users/users.repository.ts';
import { createTestDatabase, dropTestDatabase } from './test-database.ts';

interface TestServerOptions {
  /** A function is evaluated at start, after the test file's earlier `beforeAll` hooks. */
  environment?: Environment | (() => Environment);
  hasSampleRegion?: boolean;
}

export interface TestRider {
  id: string;
  email: string;
  token: string;
  /** Sends requests with the rider's token. */
  request: supertest.Agent;
}

/** The real application on a loopback port, with its own SMTP server. */
export class TestServer {
  readonly mailServer = new MailServer();
  app!: NestExpressApplication;
  database!: Database;
  databaseUrl!: string;
  url!: string;
  /** Sends requests as a guest. */
  request!: supertest.Agent;

  async start(databaseUrl: string, options: TestServerOptions = {}): Promise<this> {
    const { environment, hasSampleRegion } = options;
    const config = createDevelopmentConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: await this.mailServer.start(),
      ...(typeof environment === 'function' ? environment() : environment),
    });
    this.databaseUrl = databaseUrl;
    this.app = await createApplication(
      AppModule.register(() => config),
      { logger: ['error'] },
    );
    this.database = this.app.get(Database);
    if (hasSampleRegion) await importSampleRegion(this.database);

    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    this.request = supertest.agent(this.url);
    return this;
  }

  async createRider(
    account: Partial<Pick<UserDto, 'displayName' | 'role' | 'plan'>> = {},
  ): Promise<TestRider> {
    const users = this.app.get(UsersRepository);
    const email = `${randomUUID()}@example.com`;
    const { id } = await users.insertUser(email, account.displayName ?? 'Test Rider');
    if (account.role) await users.updateRole(id, account.role);
    if (account.plan) await users.updatePlan(id, account.plan);

    const token = await this.app.get(SessionsService).createSession(id);
    return { id, email, token, request: supertest.agent(this.url).auth(token, { type: 'bearer' }) };
  }

  async close(): Promise<void> {
    await this.app.close();
    await this.mailServer.close();
  }
}

/** Runs a server on a database of its own for the tests of the enclosing file or block. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start(await createTestDatabase(), options);
  });
  afterAll(async () => {
    await server.close();
    await dropTestDatabase(server.databaseUrl);
  });
  return server;
}
