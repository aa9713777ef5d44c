import { describe, expect, it } from 'vitest';

import { parseCrashCsv } from './read-crash-file.ts';

function parseText(text: string) {
  return parseCrashCsv(Buffer.from(text));
}

describe('parseCrashCsv', () => {
  it.each([
    ['plain columns', 'lon,lat\n13.4,52.5\n'],
    ['other names, order and case', 'id, Latitude (deg) ,LNG\n7,52.5,13.4'],
    ['semicolons and decimal commas', 'XGCSWGS84;YGCSWGS84\r\n13,4;52,5\r\n'],
    ['quoted decimal commas', '"lon","lat"\n"13,4","52,5"'],
    ['degree signs and full-width digits', 'lon,lat\n13.4°,５２.５'],
    ['tabs', 'lon\tlat\n13.4\t52.5'],
    ['a byte-order mark', '\ufefflon,lat\n13.4,52.5'],
    ['empty rows', '\nlon,lat\n\n,\n13.4,52.5\n , \n'],
    ['a title above the header', 'Crashes, 2024 ("draft")\n\nlon;lat\n13.4;52.5'],
  ])('reads %s', (_, text) => {
    expect(parseText(text)).toMatchObject({
      records: [{ lat: 52.5, lng: 13.4 }],
      invalidRowCount: 0,
    });
  });

  it.each([',52.5', 'n/a,n/a', '0,0', '390000,5820000', '13,4,52,5', 'Total'])(
    'skips and counts the row %s',
    (row) => {
      const expected = { records: [{ lat: 52.5 }], invalidRowCount: 1 };
      expect(parseText(`lon,lat\n13.4,52.5\n${row}`)).toMatchObject(expected);
    },
  );

  it.each([
    ['without coordinate columns', 'east,north\n1,2', 'no CSV header names a longitude column'],
    ['without rows', 'lon,lat\n', 'no rows below its header'],
    ['in projected coordinates', 'lon,lat\n390000,5820000', 'the first row is "390000,5820000"'],
  ])('refuses a file %s', (_, text, reason) => {
    expect(() => parseText(text)).toThrow(reason);
  });
});
