import { describe, expect, it } from 'vitest';

import { encodeStreetGraph } from '../../../core/graph/graph-format.ts';
import {
  createGridRequest,
  createTestGraph,
  parsePath,
  toGridPoint,
} from '../../../core/testing/street-networks.ts';
import type { DatabaseListener } from '../database/database-listener.ts';
import type { RoutingHazardsService } from '../hazards/routing-hazards.service.ts';
import type { RegionDto } from '../regions/dto/region.dto.ts';
import type { RegionsRepository } from '../regions/regions.repository.ts';
import { RegionsService } from '../regions/regions.service.ts';
import { RoutesService } from './routes.service.ts';

/** Serves one region for each street. A region is centred on the start of its street. */
async function createService(paths: string[]) {
  const graphs = paths.map((path) => createTestGraph([{ path }]));
  const repository: Pick<RegionsRepository, 'listRegions' | 'readArtifact'> = {
    listRegions: async () =>
      paths.map((path, index) => {
        const center = toGridPoint(parsePath(path)[0]);
        const { bbox } = graphs[index].metadata;
        return { id: String(index), importId: path, bbox, center } as RegionDto;
      }),
    readArtifact: async (regionId) => encodeStreetGraph(graphs[Number(regionId)]),
  };
  const regions = new RegionsService(repository as RegionsRepository, {} as DatabaseListener);
  const hazards: Partial<RoutingHazardsService> = { listRoutingHazards: () => [] };
  const service = new RoutesService(regions, hazards as RoutingHazardsService);
  await regions.reloadRegions();
  return service;
}

describe('RoutesService', () => {
  it('answers a short request while it searches the legs of a long one', async () => {
    const service = await createService(['0,0 1000,1000']);
    const requests = [
      createGridRequest('100,100 900,900 100,100 900,900'),
      createGridRequest('100,100 200,200'),
    ];

    const firstRoute = await Promise.race(requests.map((request) => service.planRoute(request)));

    expect(firstRoute.distanceM).toBe(141);
  });

  it('routes in the region that has the streets, where two regions’ boxes overlap', async () => {
    const service = await createService(['0,3000 0,0 3000,0', '20000,20000 2000,2000']);

    const route = await service.planRoute(createGridRequest('2100,2100 2200,2200'));

    expect(route.distanceM).toBe(141);
  });
});
