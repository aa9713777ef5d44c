import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';

import { AccountModule } from './account/account.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { SessionGuard } from './auth/session.guard.ts';
import { createThrottlerOptions } from './common/throttler-options.ts';
import { CommunityModule } from './community/community.module.ts';
import { ConfigModule } from './config/config.module.ts';
import { SERVER_CONFIG, type ServerConfig } from './config/server-config.ts';
import { DatabaseModule } from './database/database.module.ts';
import { EntitlementsModule } from './entitlements/entitlements.module.ts';
import { HazardsModule } from './hazards/hazards.module.ts';
import { HealthModule } from './health/health.module.ts';
import { ModerationModule } from './moderation/moderation.module.ts';
import { PacksModule } from './packs/packs.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { PoisModule } from './pois/pois.module.ts';
import { RegionsModule } from './regions/regions.module.ts';
import { RoutesModule } from './routes/routes.module.ts';
import { TilesModule } from './tiles/tiles.module.ts';
import { TripsModule } from './trips/trips.module.ts';
import { UsersModule } from './users/users.module.ts';
import { WeatherModule } from './weather/weather.module.ts';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AccountModule,
    AuthModule,
    CommunityModule,
    DatabaseModule,
    EntitlementsModule,
    HazardsModule,
    HealthModule,
    ModerationModule,
    PacksModule,
    PlacesModule,
    PoisModule,
    RegionsModule,
    RoutesModule,
    TilesModule,
    TripsModule,
    UsersModule,
    WeatherModule,
  ],
})
export class AppModule {
  static register(loadConfig: () => ServerConfig): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.register(loadConfig),
        ThrottlerModule.forRootAsync({
          inject: [SERVER_CONFIG],
          useFactory: createThrottlerOptions,
        }),
      ],
      providers: [
        // Guards run in this order: the throttler counts per rider, so it needs the session.
        { provide: APP_GUARD, useClass: SessionGuard },
        { provide: APP_GUARD, useClass: ThrottlerGuard },
      ],
    };
  }
}
