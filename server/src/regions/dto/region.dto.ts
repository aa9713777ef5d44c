import { ApiProperty } from '@nestjs/swagger';

import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';

export class RegionDto {
  /** Derived from the name, so it is the same after a re-import. */
  id!: string;

  /** Different for every import. */
  importId!: string;

  name!: string;

  /** West, south, east and north of the street network. */
  @ApiProperty({ type: [Number], minItems: 4, maxItems: 4 })
  bbox!: BoundingBox;

  /** A street position in the middle of the network. */
  center!: LatLngDto;

  /** ISO 3166-1 alpha-2. */
  countryCode!: string | null;

  @ApiProperty({ enum: ['left', 'right'] })
  drivingSide!: 'left' | 'right';

  /** IANA name. */
  timeZone!: string;

  /** The date of the map data as YYYY-MM-DD, or null when the map file states none. */
  dataDate!: string | null;

  hasElevation!: boolean;
  hasTreeCover!: boolean;
  hasCrashData!: boolean;
  importedAt!: Date;
}

export class RegionListDto {
  items!: RegionDto[];
}
