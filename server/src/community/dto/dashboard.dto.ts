import { HeatmapStreetDto } from '../../heatmap/dto/heatmap-street.dto.ts';
import { DayTotalDto } from '../../trips/dto/day-total.dto.ts';

/** Days and weeks are those of the region's time zone. */
export class DashboardDto {
  /** YYYY-MM-DD. */
  today!: string;

  rideCountToday!: number;
  distanceThisWeekM!: number;
  activeHazardCount!: number;

  /** Monday to Sunday of this week. */
  days!: DayTotalDto[];

  /** The most ridden streets, most ridden first. */
  heatmap!: HeatmapStreetDto[];
}
