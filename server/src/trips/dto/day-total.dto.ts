export class DayTotalDto {
  /** YYYY-MM-DD. */
  date!: string;

  rideCount!: number;

  /** Without motor speed and overlaps. */
  distanceM!: number;
}

export class DayTotalListDto {
  items!: DayTotalDto[];
}
