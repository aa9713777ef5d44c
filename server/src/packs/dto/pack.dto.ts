import { ApiProperty } from '@nestjs/swagger';
import { IsHash, Matches } from 'class-validator';

import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';

export class PackVersionDto {
  /** Names the area, so it is the same after a re-import. */
  @Matches(/^[^\s\0]{1,200}$/)
  id!: string;

  /** The checksum of the file, which is also its version. */
  @IsHash('md5')
  md5!: string;
}

export class PackDto extends PackVersionDto {
  name!: string;
  regionName!: string;

  /** A route can cross packs that have the same value. */
  importId!: string;

  /** The area's other main districts. */
  districts!: string[];

  @ApiProperty({ type: [Number], minItems: 4, maxItems: 4 })
  bbox!: BoundingBox;

  sizeBytes!: number;
  formatVersion!: number;

  /** The date of the map data as YYYY-MM-DD, or null when the map file states none. */
  dataDate!: string | null;

  updatedAt!: Date;
}

export class PackListDto {
  items!: PackDto[];
}
