import { describe, expect, it } from 'vitest';

import { BRITAIN, GERMANY, parseTags } from '../../../test/test-maps.ts';
import { getAccess, isBlockingBarrier } from './access.ts';
import { findCountry } from './country.ts';
import { getCycleFacility } from './cycle-facility.ts';
import { DIRECTIONS } from './direction.ts';
import { getFerryDurationS } from './ferry-duration.ts';
import { getSurface } from './surface.ts';
import { getSpeedLimit } from './traffic.ts';
import { createWayProfile } from './way-profile.ts';

describe('getAccess', () => {
  it.each([
    ['oneway=yes cycleway:left=track', 'ride', 'closed'],
    ['oneway=yes cycleway:both=lane', 'ride', 'closed'],
    ['oneway=yes oneway:bicycle=no', 'ride', 'ride'],
    ['oneway=yes cycleway:left=opposite_lane', 'ride', 'ride'],
    ['oneway=yes cycleway=opposite', 'ride', 'ride'],
    ['oneway=yes cycleway:left=lane cycleway:left:oneway=-1', 'ride', 'ride'],
    ['oneway=yes cycleway:right=track cycleway:right:oneway=no', 'ride', 'ride'],
    ['oneway=yes cycleway:left=separate cycleway:left:oneway=no', 'ride', 'closed'],
    ['oneway=-1', 'closed', 'ride'],
    ['oneway:bicycle=yes', 'ride', 'closed'],
    ['junction=roundabout', 'ride', 'closed'],
    ['bicycle:forward=use_sidepath', 'closed', 'ride'],
    ['access=private', 'closed', 'closed'],
    ['access=destination', 'ride', 'ride'],
    ['vehicle=agricultural;forestry', 'closed', 'closed'],
    ['vehicle=no bicycle_road=yes', 'ride', 'ride'],
    ['highway=cycleway access=no', 'closed', 'closed'],
    ['highway=cycleway access=no bicycle=yes', 'ride', 'ride'],
    ['highway=cycleway bicycle=dismount', 'push', 'push'],
    ['highway=footway', 'push', 'push'],
    ['highway=footway access=yes', 'push', 'push'],
    ['highway=footway bicycle=yes', 'ride', 'ride'],
    ['highway=footway access=private bicycle=dismount', 'closed', 'closed'],
    ['highway=steps bicycle=yes', 'push', 'push'],
    ['highway=path sac_scale=mountain_hiking', 'closed', 'closed'],
    ['highway=motorway', 'closed', 'closed'],
    ['highway=trunk motorroad=yes', 'closed', 'closed'],
  ])('reads %s as %s forward and %s backward', (text, ...expected) => {
    const tags = parseTags(`highway=residential ${text}`);
    expect(DIRECTIONS.map((direction) => getAccess(tags, direction, GERMANY))).toEqual(expected);
  });

  it('allows riding on a bridleway only in Britain', () => {
    const tags = parseTags('highway=bridleway');
    expect([BRITAIN, GERMANY].map((each) => getAccess(tags, 'forward', each))).toEqual([
      'ride',
      'push',
    ]);
  });
});

describe('createWayProfile', () => {
  it.each(['highway=construction bicycle=yes', 'highway=footway indoor=yes', 'barrier=wall'])(
    'leaves out %s',
    (text) => expect(createWayProfile(parseTags(text), GERMANY)).toBeUndefined(),
  );
});

describe('isBlockingBarrier', () => {
  it.each([
    ['barrier=bollard', false],
    ['barrier=gate access=private', true],
    ['barrier=gate access=private bicycle=yes', false],
    ['barrier=gate locked=yes', true],
    ['barrier=fence', true],
    ['barrier=kerb highway=crossing bicycle=no', false],
  ])('reads %s as %s', (text, expected) => {
    expect(isBlockingBarrier(parseTags(text))).toBe(expected);
  });
});

describe('getCycleFacility', () => {
  it.each([
    ['cycleway:right=lane', 'right', 'lane', undefined],
    ['cycleway:right=lane', 'left', undefined, 'lane'],
    ['cycleway=track', 'right', 'track', 'track'],
    ['cycleway:left=track cycleway:left:oneway=no', 'right', 'track', 'track'],
    ['cycleway:both=separate', 'right', undefined, undefined],
    ['cycleway=shared_lane', 'right', undefined, undefined],
    ['oneway=yes cycleway:left=track', 'right', 'track', undefined],
    ['oneway=yes cycleway:left=opposite_lane', 'right', undefined, 'lane'],
    ['oneway=yes oneway:bicycle=no cycleway:left=lane', 'right', undefined, 'lane'],
  ] as const)(
    'reads %s, driving on the %s, as %s forward and %s backward',
    (text, side, ...expected) => {
      const tags = parseTags(text);
      expect(DIRECTIONS.map((direction) => getCycleFacility(tags, direction, side))).toEqual(
        expected,
      );
    },
  );
});

describe('getSpeedLimit', () => {
  it.each([
    ['maxspeed=30', 30],
    ['maxspeed=20 mph', 32],
    ['maxspeed=walk', 7],
    ['maxspeed=30;50', 50],
    ['maxspeed=DE:rural', 90],
    ['maxspeed:type=GB:zone20', 32],
    ['zone:maxspeed=DE:30', 30],
    ['maxspeed=50 maxspeed:forward=30', 30],
  ])('reads %s as %i km/h', (text, value) => {
    expect(getSpeedLimit(parseTags(text), 'forward', GERMANY)).toEqual({ value, isAssumed: false });
  });

  it("assumes the country's urban limit for an unusable value", () => {
    const tags = parseTags('highway=residential maxspeed=signals');
    expect(getSpeedLimit(tags, 'forward', BRITAIN)).toEqual({ value: 48, isAssumed: true });
  });
});

describe('getSurface', () => {
  it.each([
    ['surface=paving_stones', 'smooth'],
    ['surface=sett', 'rough'],
    ['surface=grass_paver', 'rough'],
    ['surface=compacted', 'unpaved'],
    ['surface=fine_gravel', 'unpaved'],
    ['highway=track', 'unpaved'],
    ['highway=track tracktype=grade1', 'smooth'],
    ['highway=path surface=sett cycleway:surface=asphalt', 'smooth'],
  ])('reads %s as %s', (text, expected) => expect(getSurface(parseTags(text))).toBe(expected));
});

describe('getFerryDurationS', () => {
  it.each([
    ['20', 1200],
    ['01:05', 3900],
    ['00:02:30', 150],
    ['PT15M', 900],
    ['soon', 400],
  ])('reads %s on a 1 km crossing as %i s', (text, expected) => {
    expect(getFerryDurationS(text, 1000)).toBe(expected);
  });
});

describe('findCountry', () => {
  it('finds left-hand traffic in Wales', () => {
    expect(findCountry({ lat: 51.59, lng: -3 })).toEqual(BRITAIN);
  });
});
