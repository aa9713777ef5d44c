import { ApiProperty } from '@nestjs/swagger';

import { USER_PLANS, type UserPlan } from '../../users/dto/user.dto.ts';

export class EntitlementDto {
  @ApiProperty({ enum: ['cool'] })
  feature!: 'cool';

  /** The last day on which every rider has the feature, as YYYY-MM-DD. */
  freeUntil!: string;

  @ApiProperty({ enum: ['plus'] })
  requiresPlan!: 'plus';

  /** The caller's plan, which is `free` for a guest. */
  @ApiProperty({ enum: USER_PLANS })
  plan!: UserPlan;
}
