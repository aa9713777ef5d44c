import { ApiProperty } from '@nestjs/swagger';
import { ValidateBy } from 'class-validator';

import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { parseNumber, TransformString } from '../transformers.ts';

function isBoundingBox(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 4 || !value.every(Number.isFinite)) return false;
  const [west, south, east, north] = value as BoundingBox;
  return (
    -180 <= west && west <= east && east <= 180 && -90 <= south && south <= north && north <= 90
  );
}

export class BoundingBoxQueryDto {
  /** `west,south,east,north` in degrees. */
  @ApiProperty({ type: String })
  @TransformString((text) => text.split(',').map(parseNumber))
  @ValidateBy({
    name: 'isBoundingBox',
    validator: {
      validate: isBoundingBox,
      defaultMessage: () => 'bbox must be west,south,east,north in degrees',
    },
  })
  bbox!: BoundingBox;
}
