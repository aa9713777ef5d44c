import { Controller, Get } from '@nestjs/common';

import { CurrentUser, Public } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { EntitlementDto } from './dto/entitlement.dto.ts';
import { EntitlementsService } from './entitlements.service.ts';

@Public()
@Controller('v1/entitlements')
export class EntitlementsController {
  constructor(private readonly entitlements: EntitlementsService) {}

  @Get('cool')
  getCoolEntitlement(@CurrentUser() user?: SessionUser): EntitlementDto {
    return this.entitlements.getCoolEntitlement(user);
  }
}
