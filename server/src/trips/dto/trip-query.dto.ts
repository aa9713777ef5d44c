import { IsOptional, Matches } from 'class-validator';

export class TripPageQueryDto {
  /** The `nextCursor` of the previous page. */
  @IsOptional()
  @Matches(/^\d{13}_[0-9a-f-]{36}$/, { message: 'cursor must be the nextCursor of a page' })
  cursor?: string;
}

export class WeekQueryDto {
  /** The first of seven local dates, as YYYY-MM-DD. */
  @Matches(/^\d{4}-\d{2}-\d{2}$/, { message: 'startDate must be YYYY-MM-DD' })
  startDate!: string;
}
