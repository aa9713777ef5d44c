import { join } from 'node:path';

import type { Database } from '../../src/database/database.ts';
import type { RegionSources } from '../../src/region-import/build-region-data.ts';
import { importRegion } from '../../src/region-import/import-region.ts';
import { RegionsRepository } from '../../src/regions/regions.repository.ts';
import { getSyntheticElevationM } from './synthetic-elevation.ts';

export const SAMPLE_REGION: RegionSources = {
  name: 'Helsinki',
  osmPath: join(import.meta.dirname, 'helsinki.osm.pbf'),
  elevation: getSyntheticElevationM,
};

/** Imports central Helsinki unless the database already holds it. */
export async function importSampleRegion(database: Database): Promise<void> {
  const regions = await new RegionsRepository(database).listRegions();
  if (regions.some(({ name }) => name === SAMPLE_REGION.name)) return;
  await importRegion(database, SAMPLE_REGION);
}
