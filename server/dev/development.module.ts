import { Module, type DynamicModule } from '@nestjs/common';

import { AppModule } from '../src/app.module.ts';
import type { ServerConfig } from '../src/config/server-config.ts';
import { MailServer } from './mail/mail-server.ts';
import { MailController } from './mail/mail.controller.ts';
import { PurchasesModule } from './purchases/purchases.module.ts';

/** The application plus the `/dev` routes. */
@Module({ imports: [PurchasesModule], controllers: [MailController] })
export class DevelopmentModule {
  static register(config: ServerConfig, mailServer: MailServer): DynamicModule {
    return {
      module: DevelopmentModule,
      imports: [AppModule.register(() => config)],
      providers: [{ provide: MailServer, useValue: mailServer }],
    };
  }
}
