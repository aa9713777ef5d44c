import { clamp, sumBy } from 'es-toolkit';
import Supercluster, { type PointFeature } from 'supercluster';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { MapViewport } from '../../services/map/map-adapter.ts';

const MAX_MARKER_COUNT = 150;
/** From this zoom on, only markers that would hide each other are joined. */
const STREET_ZOOM = 18;
const MAX_ZOOM = 22;
const RADIUS = 52;
const STREET_RADIUS = 8;
const EXPANSION_ZOOM_STEP = 2;

/** A point with a `count` stands for that many points. */
type WeightedPoint = LatLng & { count?: number };

export interface PointCluster<Point> {
  id: string;
  position: LatLng;
  /** 1 for a point that stands alone. */
  count: number;
  members: Point[];
}

export type ClusterCamera = Pick<MapViewport, 'center' | 'zoom'>;

/** Groups the points in view that lie close together on screen, into at most 150 markers. */
export function clusterPoints<Point extends WeightedPoint>(
  points: readonly Point[],
  viewport: MapViewport,
  radius = viewport.zoom >= STREET_ZOOM ? STREET_RADIUS : RADIUS,
): PointCluster<Point>[] {
  const zoom = clamp(Math.round(viewport.zoom), 0, MAX_ZOOM);
  const index = new Supercluster<{ point: Point }, object>({
    radius,
    minZoom: zoom,
    maxZoom: zoom,
  }).load(points.map(createFeature));
  const features = index.getClusters(viewport.bbox, zoom);
  if (features.length > MAX_MARKER_COUNT) return clusterPoints(points, viewport, radius * 1.5);

  return features.map(({ geometry, properties }) => {
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.point)
        : [properties.point];
    const [lng, lat] = geometry.coordinates;
    const count = sumBy(members, (member) => member.count ?? 1);
    return { id: `${count}@${lat},${lng}`, position: { lat, lng }, count, members };
  });
}

/** Returns the camera that a press on `cluster` moves to. */
export function getClusterCamera(
  { position }: PointCluster<unknown>,
  { zoom }: MapViewport,
): ClusterCamera {
  return { center: position, zoom: Math.min(zoom + EXPANSION_ZOOM_STEP, MAX_ZOOM) };
}

/** Returns false where the members of a cluster are too close for zooming to separate them. */
export function canExpandClusters({ zoom }: MapViewport): boolean {
  return zoom < STREET_ZOOM;
}

function createFeature<Point extends LatLng>(point: Point): PointFeature<{ point: Point }> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    properties: { point },
  };
}
