import { readFile } from 'node:fs/promises';

import { parse, type Options } from 'csv-parse/sync';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { readInputFile } from '../read-input-file.ts';

const LNG_COLUMNS = ['lon', 'lng', 'long', 'longitude', 'xgcswgs84'];
const LAT_COLUMNS = ['lat', 'latitude', 'ygcswgs84'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 50;

const CSV_OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
};

export interface CrashRecord extends LatLng {
  /** The whole row, in the order of `CrashFile.columns`. */
  cells: string[];
}

export interface CrashFile {
  /** The header's names after `normalizeColumnName`. */
  columns: string[];
  records: CrashRecord[];
  /** Rows below the header that have no valid position. Empty rows are not counted. */
  invalidRowCount: number;
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columns: string[];
  latIndex: number;
  lngIndex: number;
}

export function readCrashFile(path: string): Promise<CrashFile> {
  return readInputFile(path, async () => parseCrashCsv(await readFile(path)));
}

export function parseCrashCsv(content: Buffer): CrashFile {
  const header = findHeader(content);
  const { delimiter, columns } = header;
  const rows = parse(content, { ...CSV_OPTIONS, delimiter }).slice(header.rowIndex + 1);
  if (rows.length === 0) throw new Error('the file has no rows below its header');

  const records = rows.flatMap((cells) => parseRecord(cells, header) ?? []);
  if (records.length === 0) {
    throw new Error(
      `no row has a position in WGS 84 decimal degrees under the header's ${columns.length} columns; the first row is "${rows[0].join(delimiter)}"`,
    );
  }
  return { columns, records, invalidRowCount: rows.length - records.length };
}

/** Ignores case, punctuation and a unit in brackets: ` Longitude (deg)` becomes `longitude`. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[([].*[)\]]|[^\p{L}\p{N}]/gu, '');
}

/** The header is the first row that names both coordinates, which also identifies the delimiter. */
function findHeader(content: Buffer): Header {
  for (const delimiter of DELIMITERS) {
    const options = {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW,
      skip_records_with_error: true,
    };
    for (const [rowIndex, cells] of parse(content, options).entries()) {
      const columns = cells.map(normalizeColumnName);
      const latIndex = columns.findIndex((name) => LAT_COLUMNS.includes(name));
      const lngIndex = columns.findIndex((name) => LNG_COLUMNS.includes(name));
      if (latIndex >= 0 && lngIndex >= 0)
        return { delimiter, rowIndex, columns, latIndex, lngIndex };
    }
  }
  throw new Error(
    `no CSV header names a longitude column (${LNG_COLUMNS.join(', ')}) and a latitude column (${LAT_COLUMNS.join(', ')})`,
  );
}

function parseRecord(cells: string[], header: Header): CrashRecord | undefined {
  const lat = parseDegrees(cells[header.latIndex]);
  const lng = parseDegrees(cells[header.lngIndex]);
  // An unquoted delimiter inside a value shifts the cells after it into the wrong columns.
  const isShifted = cells.slice(header.columns.length).some((cell) => cell.trim() !== '');
  // Authorities write 0, 0 for an unknown position.
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isValid && !isShifted ? { lat, lng, cells } : undefined;
}

function parseDegrees(cell = ''): number {
  const text = cell.normalize('NFKC').replace(',', '.').replace('−', '-').replace('°', '').trim();
  return text === '' ? NaN : Number(text);
}
