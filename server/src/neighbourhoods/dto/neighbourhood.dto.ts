import { PartialType } from '@nestjs/swagger';
import { IsOptional, IsString, MaxLength } from 'class-validator';

import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';

/** With both `lat` and `lng`, the nearest neighbourhood is first; otherwise the order is by name. */
export class NeighbourhoodQueryDto extends PartialType(LatLngDto) {
  /** Part of a name, in any case, with or without accents. */
  @IsOptional()
  @MaxLength(TEXT_LIMITS.searchQuery.max)
  @IsString()
  query?: string;
}

export class NeighbourhoodDto {
  id!: string;
  name!: string;
  regionId!: string;
  regionName!: string;

  /** IANA name of the region's time zone. */
  timeZone!: string;
}

export class NeighbourhoodListDto {
  items!: NeighbourhoodDto[];
}
