import { ApiPropertyOptional } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ArrayMaxSize, IsIn, IsOptional } from 'class-validator';

import { POI_CATEGORIES, type PoiCategory } from '../../../../core/poi/poi.ts';
import { BoundingBoxQueryDto } from '../../common/dto/bounding-box-query.dto.ts';

export class PoiQueryDto extends BoundingBoxQueryDto {
  /** Separated by commas. Defaults to every category. */
  @ApiPropertyOptional({ enum: POI_CATEGORIES, isArray: true })
  @IsOptional()
  @Transform(({ value }) => (typeof value === 'string' ? value.split(',') : value))
  @IsIn(POI_CATEGORIES, { each: true })
  @ArrayMaxSize(POI_CATEGORIES.length)
  categories?: PoiCategory[];
}
