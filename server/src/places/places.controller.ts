import { Controller, Get, Query } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.ts';
import { LatLngDto } from '../common/dto/lat-lng.dto.ts';
import { PlaceQueryDto } from './dto/place-query.dto.ts';
import { PlaceDto, PlaceListDto } from './dto/place.dto.ts';
import { PlacesService } from './places.service.ts';

@Public()
@Controller('v1/places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  /** Searches streets, addresses and named places. The last word may be incomplete. */
  @Get()
  searchPlaces(@Query() { query, lat, lng }: PlaceQueryDto): PlaceListDto {
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return { items: this.places.searchPlaces(query, near) };
  }

  /** Names a dropped pin after the nearest address or street. */
  @Get('nearest')
  getNearestPlace(@Query() point: LatLngDto): PlaceDto {
    return this.places.getNearestPlace(point);
  }
}
