import { ApiProperty } from '@nestjs/swagger';

export const USER_ROLES = ['rider', 'moderator'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const USER_PLANS = ['free', 'plus'] as const;
export type UserPlan = (typeof USER_PLANS)[number];

/** The signed-in rider's own account. Never sent to another rider. */
export class UserDto {
  id!: string;
  email!: string;
  displayName!: string;
  neighbourhoodId!: string | null;

  @ApiProperty({ enum: USER_ROLES })
  role!: UserRole;

  @ApiProperty({ enum: USER_PLANS })
  plan!: UserPlan;

  xp!: number;
  streakDays!: number;

  /** The rider's local date, as YYYY-MM-DD. */
  lastRideDate!: string | null;

  createdAt!: Date;
}
