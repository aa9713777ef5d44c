import { sum, sumBy } from 'es-toolkit';

import { containsPoint, type BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { CrashFile } from './crashes/read-crash-file.ts';
import type { RegionData } from './build-region-data.ts';

const { format: formatNumber } = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

export function formatImportSummary(data: RegionData, crashFiles?: CrashFile[]): string {
  const { region, graph, pois, neighbourhoods } = data;
  const lengthsM = [...graph.segmentLengthsM];
  const rows = {
    Country: `${region.countryCode ?? 'unknown'}, driving on the ${region.drivingSide}`,
    'Time zone': region.timeZone,
    'Map date': region.dataDate ?? 'not stated in the file',
    Streets: `${formatNumber(sum(lengthsM) / 1000)} km in ${formatNumber(lengthsM.length)} segments`,
    Elevation: region.hasElevation ? 'yes' : 'none',
    'Tree cover': region.hasTreeCover ? 'yes' : 'none',
    'Crash rows': crashFiles ? formatCrashRows(crashFiles, region.bbox) : 'none',
    POIs: formatNumber(pois.length),
    Neighbourhoods: formatNumber(neighbourhoods.length),
    Time: `${formatNumber(process.uptime())} s`,
    'Peak memory': `${formatNumber(process.resourceUsage().maxRSS / 1024)} MB`,
  };
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(16)}${value}`);
  return [`Imported ${region.name}`, ...lines].join('\n');
}

function formatCrashRows(crashFiles: CrashFile[], bbox: BoundingBox): string {
  const records = crashFiles.flatMap((file) => file.records);
  const usedCount = records.filter((record) => containsPoint(bbox, record)).length;
  const outsideCount = records.length - usedCount;
  const invalidCount = sumBy(crashFiles, (file) => file.invalidRowCount);
  return (
    `${formatNumber(usedCount)} used, ${formatNumber(invalidCount + outsideCount)} skipped ` +
    `(${formatNumber(invalidCount)} without a valid position, ` +
    `${formatNumber(outsideCount)} outside the region)`
  );
}
