import { ApiProperty } from '@nestjs/swagger';

import {
  BADGE_CODES,
  BADGE_MEASURES,
  type Badge,
  type BadgeCode,
  type BadgeMeasure,
} from '../badges.ts';

export class BadgeDto implements Badge {
  @ApiProperty({ enum: BADGE_CODES })
  code!: BadgeCode;

  /** English text. */
  title!: string;

  /** What `target` and `progress` count. */
  @ApiProperty({ enum: BADGE_MEASURES })
  measure!: BadgeMeasure;

  target!: number;

  /** The best value so far, at most `target`. */
  progress!: number;

  /** Null while the badge is locked. */
  earnedAt!: Date | null;

  /** The trip that earned the badge, if a trip did. */
  tripId!: string | null;
}

export class ProgressDto {
  xp!: number;

  /** Zero after a missed day. */
  streakDays!: number;

  rideCount!: number;
  distanceM!: number;

  /** The neighbourhood on whose leaderboard the rider appears. */
  neighbourhoodName!: string | null;

  badges!: BadgeDto[];
}
