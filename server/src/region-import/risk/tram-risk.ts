import { listRiddenAttributes, type DraftSegment } from '../network/draft-segment.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import { isMajority } from '../spatial/line-samples.ts';
import { indexWays } from '../spatial/way-index.ts';
import { getLevel } from '../tags/way-profile.ts';
import { createMappedReason, raiseRisk } from './way-risk.ts';

/** Rails farther from a street's centre line have a track bed of their own. */
const MAX_RAIL_DISTANCE_M = 3.5;
const TRAM_RAILS_INCREASE = 0.25;

/** Raises the risk where rails run along the carriageway and riders have no track beside it. */
export function addTramRisk(segments: DraftSegment[], { coordinates, ways }: OsmExtract): void {
  const findRails = indexWays(
    coordinates,
    ways.filter(({ tags }) => hasRails(tags)),
    getLevel,
  );

  for (const segment of segments) {
    if (segment.wayKind !== 'street') continue;
    const isAlongRails = isMajority(findRails(segment.points, MAX_RAIL_DISTANCE_M), (rails) =>
      rails.some(({ way: level, isParallel }) => isParallel && level === segment.properties.level),
    );
    if (!isAlongRails) continue;

    for (const attributes of listRiddenAttributes(segment)) {
      if (attributes.reasons.some(({ code }) => code === 'roadside-track')) continue;
      raiseRisk(attributes, TRAM_RAILS_INCREASE, createMappedReason('tram-rails'));
    }
  }
}

function hasRails(tags: OsmTags): boolean {
  return (
    tags.railway === 'tram' || isOneOf(tags.embedded_rails, ['yes', 'tram', 'light_rail', 'rail'])
  );
}
