import { PartialType } from '@nestjs/swagger';
import { IsString, Length } from 'class-validator';

import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';
import { TrimText } from '../../common/transformers.ts';

/** With both `lat` and `lng`, nearer places rank higher. */
export class PlaceQueryDto extends PartialType(LatLngDto) {
  @TrimText()
  @Length(TEXT_LIMITS.searchQuery.min, TEXT_LIMITS.searchQuery.max)
  @IsString()
  query!: string;
}
