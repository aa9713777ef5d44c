import { HttpStatus, Injectable } from '@nestjs/common';
import { isWithinInterval, parseISO, subHours } from 'date-fns';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { RouteRequest } from '../../../core/routing/route-request.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { ApiError } from '../common/api-error.ts';
import { formatLocalDate } from '../common/format-local-date.ts';
import { InjectConfig, type ServerConfig } from '../config/server-config.ts';
import { RegionsService } from '../regions/regions.service.ts';
import type { EntitlementDto } from './dto/entitlement.dto.ts';
import { EntitlementsRepository } from './entitlements.repository.ts';

/** The client states `rideStartedAt`, so this is also the most that a false value can gain. */
const MAX_RIDE_HOURS = 6;

@Injectable()
export class EntitlementsService {
  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly regions: RegionsService,
    private readonly repository: EntitlementsRepository,
  ) {}

  getCoolEntitlement(user?: SessionUser): EntitlementDto {
    return {
      feature: 'cool',
      freeUntil: this.config.COOL_FREE_UNTIL,
      requiresPlan: 'plus',
      plan: user?.plan ?? 'free',
    };
  }

  async assertModeAccess(request: RouteRequest, user?: SessionUser): Promise<void> {
    if (request.mode !== 'cool' || user?.plan === 'plus') return;
    if (this.isFreeAt(new Date(), request.origin)) return;
    if (await this.hasStartedWithAccess(request, user)) return;

    const message = `The mode "cool" requires the plan "plus" after ${this.config.COOL_FREE_UNTIL}`;
    throw new ApiError(HttpStatus.FORBIDDEN, 'PLUS_REQUIRED', message);
  }

  /** The free period ends at midnight in the time zone of `position`. */
  private isFreeAt(time: Date, position: LatLng): boolean {
    const timeZone = this.regions.findRegionAt(position)?.timeZone ?? 'UTC';
    return formatLocalDate(time, timeZone) <= this.config.COOL_FREE_UNTIL;
  }

  private async hasStartedWithAccess(request: RouteRequest, user?: SessionUser): Promise<boolean> {
    if (!request.rideStartedAt) return false;
    const startedAt = parseISO(request.rideStartedAt);
    const end = new Date();
    if (!isWithinInterval(startedAt, { start: subHours(end, MAX_RIDE_HOURS), end })) return false;

    if (this.isFreeAt(startedAt, request.origin)) return true;
    return user !== undefined && this.repository.hasPlusEndedAfter(user.id, startedAt);
  }
}
