import { listRiddenAttributes, type DraftSegment } from '../network/draft-segment.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { isOneOf } from '../osm/osm-tags.ts';
import { ROADSIDE_RISK, TRAFFIC_FREE_RISK } from '../risk/way-risk.ts';
import { computeShare, isMajority } from '../spatial/line-samples.ts';
import { indexWays } from '../spatial/way-index.ts';
import type { Country } from '../tags/country.ts';
import { getRoadClass, isThroughRoad } from '../tags/road-class.ts';
import { getLevel, getWayName, isWayLit } from '../tags/way-profile.ts';

const ROADSIDE_DISTANCE_M = 20;

/** Gives a track or pavement that is mapped apart from its street that street's risk, name and light. */
export function applyRoadside(
  segments: DraftSegment[],
  extract: OsmExtract,
  country: Country,
): void {
  const streets = extract.ways.filter(
    ({ tags }) =>
      isThroughRoad(tags) || isOneOf(getRoadClass(tags), ['residential', 'unclassified']),
  );
  const findStreets = indexWays(extract.coordinates, streets, (tags) => ({
    name: getWayName(tags),
    isThroughRoad: isThroughRoad(tags),
    isTunnel: getLevel(tags) === 'tunnel',
    isLit: isWayLit(tags, country),
  }));

  for (const segment of segments) {
    if (segment.wayKind === 'street' || segment.wayKind === 'ferry') continue;
    const isTunnel = segment.properties.level === 'tunnel';
    const streetsBySample = findStreets(segment.points, ROADSIDE_DISTANCE_M).map((nearby) =>
      nearby.filter(({ way }) => way.isTunnel === isTunnel),
    );

    setRoadsideRisk(
      segment,
      computeShare(streetsBySample, (nearby) => nearby.some(({ way }) => way.isThroughRoad)),
    );
    segment.name ??= findMajorityName(
      streetsBySample.map(
        (nearby) => nearby.find((each) => each.isParallel && each.way.name)?.way.name,
      ),
    );
    const isLit =
      segment.properties.isLit ??
      isMajority(streetsBySample, (nearby) => nearby.some(({ way }) => way.isLit));
    if (isLit) segment.lighting = 'lit';
  }
}

function setRoadsideRisk(segment: DraftSegment, roadsideShare: number): void {
  for (const attributes of listRiddenAttributes(segment)) {
    attributes.risk += (ROADSIDE_RISK.risk - TRAFFIC_FREE_RISK.risk) * roadsideShare;
    if (roadsideShare >= 0.5) attributes.reasons = ROADSIDE_RISK.reasons;
  }
}

function findMajorityName(names: (string | undefined)[]): string | undefined {
  return [...new Set(names)].find((name) => name && isMajority(names, (other) => other === name));
}
