import { ApiProperty } from '@nestjs/swagger';
import { IsIn, IsOptional } from 'class-validator';

import { NeighbourhoodDto } from '../../neighbourhoods/dto/neighbourhood.dto.ts';
import { PERIODS, type Period } from '../city/periods.ts';

export class LeaderboardQueryDto {
  /** Defaults to `week`. */
  @ApiProperty({ enum: PERIODS })
  @IsOptional()
  @IsIn(PERIODS)
  period?: Period;
}

export class LeaderboardEntryDto {
  userId!: string;
  displayName!: string;

  /** Rounded to 100 m, like the distance of a shared ride. */
  distanceM!: number;

  /** Equal distances share a rank. Null for a rider without a ride in the period. */
  rank!: number | null;
}

export class LeaderboardDto {
  /** Null, with no items, until the rider has picked a neighbourhood. */
  neighbourhood!: NeighbourhoodDto | null;

  /** The leading riders and, wherever they rank, the requesting rider. */
  items!: LeaderboardEntryDto[];
}
