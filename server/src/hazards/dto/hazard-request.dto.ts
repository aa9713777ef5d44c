import { ApiProperty } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsDate, IsIn, IsOptional, IsString, MaxLength } from 'class-validator';

import {
  HAZARD_TYPES,
  HAZARD_VOTES,
  type HazardType,
  type HazardVote,
} from '../../../../core/hazards/hazard.ts';
import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';
import { TrimText } from '../../common/transformers.ts';

export class HazardReportDto extends LatLngDto {
  @ApiProperty({ enum: HAZARD_TYPES })
  @IsIn(HAZARD_TYPES)
  type!: HazardType;

  @IsOptional()
  @TrimText()
  @MaxLength(TEXT_LIMITS.hazardNote.max)
  @IsString()
  note?: string;

  /** When the rider made the report. A time in the future counts as now. */
  @IsOptional()
  @Type(() => Date)
  @IsDate({ message: 'createdAt must be an ISO 8601 timestamp' })
  createdAt?: Date;
}

export class HazardVoteDto {
  @ApiProperty({ enum: HAZARD_VOTES })
  @IsIn(HAZARD_VOTES)
  vote!: HazardVote;

  /** When the rider voted. A time in the future counts as now. */
  @IsOptional()
  @Type(() => Date)
  @IsDate({ message: 'at must be an ISO 8601 timestamp' })
  at?: Date;
}
