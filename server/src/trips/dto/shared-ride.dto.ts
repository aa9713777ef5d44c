import { PickType } from '@nestjs/swagger';

import { TripOverviewDto } from './trip.dto.ts';

/** What other riders see of a trip. `outline` is empty when the whole ride is hidden. */
export class SharedRideDto extends PickType(TripOverviewDto, [
  'localDate',
  'mode',
  'distanceM',
  'durationS',
  'climbM',
  'safetyScore',
  'outline',
]) {}
