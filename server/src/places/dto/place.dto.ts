import { ApiProperty } from '@nestjs/swagger';

import { PLACE_KINDS, type Place, type PlaceKind } from '../../../../core/search/place.ts';

export class PlaceDto implements Place {
  name!: string;

  @ApiProperty({ enum: PLACE_KINDS })
  kind!: PlaceKind;

  lat!: number;
  lng!: number;

  /** Distinguishes places of one name: the street, the district or both. */
  context?: string;

  /** True when the typed house number is not mapped and the position is the street's. */
  isApproximate?: boolean;
}

export class PlaceListDto {
  /** Best match first. */
  items!: PlaceDto[];
}
