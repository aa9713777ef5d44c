import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';

/** A street between two junctions. */
export class HeatmapStreetDto {
  name!: string | null;
  polyline!: LatLngDto[];
  rideCount!: number;
}
