import { ApiPropertyOptional } from '@nestjs/swagger';
import { ArrayMaxSize, IsIn, IsOptional } from 'class-validator';

import { POI_CATEGORIES, type PoiCategory } from '../../../../core/poi/poi.ts';
import { BoundingBoxQueryDto } from '../../common/dto/bounding-box-query.dto.ts';
import { TransformString } from '../../common/transformers.ts';

export class PoiQueryDto extends BoundingBoxQueryDto {
  /** Separated by commas. Defaults to every category. */
  @ApiPropertyOptional({ enum: POI_CATEGORIES, isArray: true })
  @IsOptional()
  @TransformString((text) => text.split(','))
  @IsIn(POI_CATEGORIES, { each: true })
  @ArrayMaxSize(POI_CATEGORIES.length)
  categories?: PoiCategory[];
}
