import { escapeRegExp, groupBy, orderBy, uniq } from 'es-toolkit';

import type { PlaceRecord } from '../../../../core/search/place-record.ts';
import { clusterPoints } from './cluster-points.ts';
import type { LocalityFinder } from './locality-finder.ts';

const DUPLICATE_CELL_SIZE_M = 120;
const INTERCHANGE_BONUS = 0.125;

/** Merges the mappings of one place: a node and a building, or a station for each of its lines. */
export function mergeDuplicates(
  records: PlaceRecord[],
  findLocality: LocalityFinder,
): PlaceRecord[] {
  const getKey = (record: PlaceRecord): string => {
    if (record.kind === 'station')
      return simplifyStationName(record.name, findLocality(record).city);
    // A district stays apart from the station that is named after it.
    return record.kind === 'district' ? `district:${record.name}` : record.name;
  };
  return Object.values(groupBy(records, getKey))
    .flatMap((namesakes) => clusterPoints(namesakes, DUPLICATE_CELL_SIZE_M))
    .map(mergeRecords);
}

/** "Berlin Ostkreuz (Ringbahn)" and "S Ostkreuz" give "Ostkreuz". */
function simplifyStationName(name: string, city = ''): string {
  return name.replace(new RegExp(`^(S|U|S\\+U|${escapeRegExp(city)})[ -]| \\(.*\\)$`, 'g'), '');
}

function mergeRecords(duplicates: PlaceRecord[]): PlaceRecord {
  const [best] = orderBy(duplicates, ['importance', ({ name }) => name.length], ['desc', 'asc']);
  // A café that is named after a station must not give the station its category.
  const sameKindRecords = duplicates.filter(({ kind }) => kind === best.kind);
  const extraLineCount = best.kind === 'station' ? sameKindRecords.length - 1 : 0;
  const names = sameKindRecords.flatMap(({ name, aliases = [] }) => [name, ...aliases]);
  return {
    ...best,
    importance: Math.min(best.importance + INTERCHANGE_BONUS * extraLineCount, 1),
    aliases: uniq(names).filter((name) => name !== best.name),
  };
}
