import { ApiProperty } from '@nestjs/swagger';

import { TripDto } from '../../trips/dto/trip.dto.ts';
import { UserDto } from '../../users/dto/user.dto.ts';

export class AccountExportDto {
  formatVersion!: number;
  user!: UserDto;

  /** The rider's posts, comments, likes, reactions, blocks, hazards, votes and flags, by kind. */
  @ApiProperty({ type: 'object', additionalProperties: { type: 'array', items: {} } })
  activity!: Record<string, object[]>;
}

export class TripExportDto {
  items!: TripDto[];
  nextCursor?: string;
}
