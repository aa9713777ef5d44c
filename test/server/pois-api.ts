import { containsPoint, type BoundingBox } from '../../core/geo/bounding-box.ts';
import { summarizePois } from '../../core/poi/summarize-pois.ts';
import type { Poi } from '../../src/api/pois/usePois.ts';
import type { RequestRouter } from './request-router.ts';

export class PoisApi {
  items: Poi[] = [];

  constructor(router: RequestRouter) {
    router.handle('get', '/v1/pois', ({ query }) => {
      const bbox = query.get('bbox')?.split(',').map(Number) as BoundingBox;
      const categories = query.getAll('categories');
      return summarizePois(
        this.items.filter((poi) => containsPoint(bbox, poi) && categories.includes(poi.category)),
      );
    });
  }
}
