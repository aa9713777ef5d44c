import { ApiProperty } from '@nestjs/swagger';

import {
  POI_CATEGORIES,
  type Poi,
  type PoiCategory,
  type PoiExtra,
} from '../../../../core/poi/poi.ts';
import type { PoiCluster } from '../../../../core/poi/summarize-pois.ts';

/** A field is absent when it is unknown. */
export class PoiExtraDto implements PoiExtra {
  capacity?: number;
  isCovered?: boolean;
  hasFee?: boolean;

  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours?: string;

  freeBikes?: number;

  /** When the rental feed counted `freeBikes`. */
  freeBikesAt?: Date;
}

export class PoiDto implements Poi {
  id!: string;

  @ApiProperty({ enum: POI_CATEGORIES })
  category!: PoiCategory;

  lat!: number;
  lng!: number;

  /** Empty when the map has none. */
  name!: string;

  extra!: PoiExtraDto;
}

export class PoiClusterDto implements PoiCluster {
  lat!: number;
  lng!: number;
  count!: number;
}

export class PoiListDto {
  items!: PoiDto[];

  /** Counts the POIs that `items` leaves out. Empty unless more than 500 match. */
  clusters!: PoiClusterDto[];
}
