import { program } from 'commander';

import { readCrashFile } from '../region-import/crashes/read-crash-file.ts';
import { readElevationFiles } from '../region-import/elevation/elevation-source.ts';
import { formatImportSummary } from '../region-import/format-import-summary.ts';
import { importRegion } from '../region-import/import-region.ts';
import { collectUserPaths, resolveUserPath } from './resolve-user-path.ts';
import { runProgram } from './run-program.ts';
import { runWithDatabase } from './run-with-database.ts';
import { runWithProgress } from './run-with-progress.ts';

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

    const data = await runWithProgress((onProgress) => importRegion(database, sources, onProgress));
    console.log(formatImportSummary(data, crashFiles));
  }),
);
