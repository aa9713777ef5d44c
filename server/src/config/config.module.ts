import { Module, type DynamicModule } from '@nestjs/common';

import { SERVER_CONFIG, type ServerConfig } from './server-config.ts';

@Module({})
export class ConfigModule {
  static register(loadConfig: () => ServerConfig): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [{ provide: SERVER_CONFIG, useFactory: loadConfig }],
      exports: [SERVER_CONFIG],
    };
  }
}
