import { SingleBar } from 'cli-progress';
import { program } from 'commander';

import { readCrashFile } from '../region-import/crashes/read-crash-file.ts';
import { readElevationFiles } from '../region-import/elevation/elevation-source.ts';
import { formatImportSummary } from '../region-import/format-import-summary.ts';
import { importRegion } from '../region-import/import-region.ts';
import { collectUserPaths, resolveUserPath } from './resolve-user-path.ts';
import { runProgram } from './run-program.ts';
import { runWithDatabase } from './run-with-database.ts';

const options = program
  .name('import:region')
  .description('Imports a region, or replaces the region of the same name.')
  .requiredOption('--name <name>', 'the name that riders see')
  .requiredOption('--osm <file>', 'an OpenStreetMap extract (.osm.pbf)', resolveUserPath)
  .option('--elevation <files...>', 'rasters (.hgt, .hgt.zip or GeoTIFF)', collectUserPaths)
  .option('--crashes <files...>', 'bicycle crash records (CSV)', collectUserPaths)
  .showHelpAfterError()
  .parse()
  .opts<{ name: string; osm: string; elevation?: string[]; crashes?: string[] }>();

await runProgram(() =>
  runWithDatabase(async (database) => {
    const crashFiles = options.crashes && (await Promise.all(options.crashes.map(readCrashFile)));
    const sources = {
      name: options.name,
      osmPath: options.osm,
      elevation: options.elevation && (await readElevationFiles(options.elevation)),
      crashSites: crashFiles?.flatMap(({ records }) => records),
    };

    const bar = new SingleBar({ format: '{bar} {percentage}% {stage}', noTTYOutput: true });
    bar.start(1, 0, { stage: 'Reading the map' });
    const result = await importRegion(database, sources, (stage, fraction) =>
      bar.update(fraction, { stage }),
    ).finally(() => bar.stop());
    console.log(formatImportSummary(result, crashFiles));
  }),
);
