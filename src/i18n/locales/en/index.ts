import { account, accountErrors } from './account.ts';
import { common, commonErrors } from './common.ts';
import { community, communityErrors } from './community.ts';
import { hazards, hazardsErrors } from './hazards.ts';
import { instructions } from './instructions.ts';
import { map } from './map.ts';
import { moderation } from './moderation.ts';
import { offline } from './offline.ts';
import { onboarding } from './onboarding.ts';
import { planner, plannerErrors } from './planner.ts';
import { plus, plusErrors } from './plus.ts';
import { pois } from './pois.ts';
import { profile } from './profile.ts';
import { ride } from './ride.ts';
import { search } from './search.ts';
import { settings } from './settings.ts';
import { sync } from './sync.ts';
import { trips, tripsErrors } from './trips.ts';
import { weather } from './weather.ts';

/** Every string that a rider reads or hears. */
export const catalogue = {
  ...common,
  account,
  community,
  hazards,
  instructions,
  map,
  moderation,
  offline,
  onboarding,
  planner,
  plus,
  pois,
  profile,
  ride,
  search,
  settings,
  sync,
  trips,
  weather,
  /** Keyed by the API's error codes. */
  errors: {
    ...accountErrors,
    ...commonErrors,
    ...communityErrors,
    ...hazardsErrors,
    ...plannerErrors,
    ...plusErrors,
    ...tripsErrors,
  },
};
