import { Global, Module } from '@nestjs/common';

import { DatabaseListener } from './database-listener.ts';
import { Database } from './database.ts';

@Global()
@Module({ providers: [Database, DatabaseListener], exports: [Database, DatabaseListener] })
export class DatabaseModule {}
