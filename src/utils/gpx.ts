import XMLBuilder from 'fast-xml-builder';

import type { LatLng } from '../../core/geo/lat-lng.ts';
import type { TrackPoint } from '../../core/track/track-point.ts';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const COORDINATE_DIGIT_COUNT = 6;
const MAX_FILE_NAME_LENGTH = 60;

/** The complement of XML 1.0's `Char` production. These characters have no escaped form. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export interface GpxContent {
  name: string;
  /** A route's polyline or a trip's track. */
  points: readonly (LatLng & Partial<TrackPoint>)[];
  waypoints?: readonly (LatLng & { name: string })[];
}

/** Returns a GPX 1.1 document with one track, which bike computers follow without replanning. */
export function buildGpx({ name, points, waypoints = [] }: GpxContent): string {
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Calmlane',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: removeInvalidCharacters(name) },
      wpt: waypoints.map((waypoint) => ({
        ...formatCoordinates(waypoint),
        name: removeInvalidCharacters(waypoint.name),
      })),
      trk: {
        name: removeInvalidCharacters(name),
        type: 'cycling',
        trkseg: {
          trkpt: points.map((point) => ({
            ...formatCoordinates(point),
            ele: point.elev?.toFixed(1),
            time: point.t === undefined ? undefined : new Date(point.t).toISOString(),
          })),
        },
      },
    },
  });
}

/** Joins the words of `name` into a file name that every file system accepts. */
export function createGpxFileName(name: string): string {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Calmlane'];
  return `${[...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('')}.gpx`;
}

function formatCoordinates({ lat, lng }: LatLng): Record<string, string> {
  return {
    '@_lat': lat.toFixed(COORDINATE_DIGIT_COUNT),
    '@_lon': lng.toFixed(COORDINATE_DIGIT_COUNT),
  };
}

function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, '');
}
