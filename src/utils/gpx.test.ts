import { XMLParser } from 'fast-xml-parser';

import { buildGpx, createGpxFileName } from './gpx.ts';

const points = [
  { lat: 52.5, lng: 13.4 },
  { lat: 52.51, lng: 13.41 },
];

function parseGpx(content) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
  });
  return parser.parse(buildGpx(content)).gpx;
}

describe('buildGpx', () => {
  it('declares GPX 1.1', () => {
    expect(parseGpx({ name: 'Ride', points })).toMatchObject({
      version: '1.1',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    });
  });

  it('writes a route as a track of bare positions', () => {
    expect(parseGpx({ name: 'Ride', points }).trk.trkseg.trkpt).toEqual([
      { lat: '52.500000', lon: '13.400000' },
      { lat: '52.510000', lon: '13.410000' },
    ]);
  });

  it('writes the elevation and the UTC time of a recorded point', () => {
    const point = { ...points[0], elev: 0, t: Date.UTC(2026, 5, 1, 7, 30) };

    const { trkpt } = parseGpx({ name: 'Ride', points: [point] }).trk.trkseg;

    expect(trkpt).toMatchObject({ ele: '0.0', time: '2026-06-01T07:30:00.000Z' });
  });

  it('writes a coordinate near zero without an exponent', () => {
    const { trkpt } = parseGpx({ name: 'Greenwich', points: [{ lat: 51.48, lng: 9e-7 }] }).trk
      .trkseg;

    expect(trkpt.lon).toBe('0.000001');
  });

  it('puts waypoints before the track, as the schema requires', () => {
    const gpx = buildGpx({ name: 'Ride', points, waypoints: [{ ...points[1], name: 'Work' }] });

    expect(gpx.match(/<(metadata|wpt|trk)\b/g)).toEqual(['<metadata', '<wpt', '<trk']);
  });

  it.each(['Fish & Chips', '</name><trk>', `"Joe's"`, '&amp;', ']]>', 'Cœur 東京 🚲'])(
    'keeps the name %s as text',
    (name) => {
      const gpx = parseGpx({ name, points, waypoints: [{ ...points[1], name }] });

      expect([gpx.metadata.name, gpx.wpt.name, gpx.trk.name]).toEqual([name, name, name]);
    },
  );

  it('drops characters that XML cannot hold', () => {
    expect(parseGpx({ name: 'Wo\u0000r\u001bk\ud83d', points }).trk.name).toBe('Work');
  });
});

describe('createGpxFileName', () => {
  it.each([
    ['Route to Königstraße 5', 'Route-to-Königstraße-5.gpx'],
    ['../a/b: 100%?', 'a-b-100.gpx'],
    ['🚲', 'Calmlane.gpx'],
    ['x'.repeat(70), `${'x'.repeat(60)}.gpx`],
  ])('turns %s into %s', (name, expected) => {
    expect(createGpxFileName(name)).toBe(expected);
  });
});
