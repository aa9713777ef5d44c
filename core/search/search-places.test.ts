import { describe, expect, it } from 'vitest';

import { createStreet, createVenue, getPointEast, indexPlaces } from '../testing/place-records.ts';
import { buildPlaceIndex } from './build-place-index.ts';
import { searchPlaces } from './search-places.ts';

const city = indexPlaces(
  { ...createStreet('Königstraße', 0, ['2', '12', '12 A', '20-24', '40']), keywords: ['Berlin'] },
  createStreet('Königsallee'),
  createStreet('Karl-Marx-Allee'),
  createStreet('Strada Ștefan cel Mare'),
  createStreet('Straße des 17. Juni', 0, ['135']),
  createStreet('Alexanderplatz'),
  createStreet('Rosenweg'),
  createVenue('Lidl'),
  createStreet('Chepstow Road'),
  createStreet('Тверская улица'),
  createVenue('Sacré-Cœur'),
  createVenue('McDonald’s'),
  createVenue('Hauptbahnhof'),
  createVenue('Brandenburger Tor', 0, { aliases: ['Brandenburg Gate'] }),
);

const search = (query: string, index = city) => searchPlaces([index], query, getPointEast(0));

describe('searchPlaces by name', () => {
  it.each([
    ['coeur', 'Sacré-Cœur'],
    ['konigstrasse', 'Königstraße'],
    ['koenigstr', 'Königstraße'],
    ['KÖNIGSTR.', 'Königstraße'],
    ['Ko\u0308nigstraße', 'Königstraße'],
    ['stefan', 'Strada Ștefan cel Mare'],
    ['mcdonalds', 'McDonald’s'],
    ['karlmarxallee', 'Karl-Marx-Allee'],
    ['marx karl', 'Karl-Marx-Allee'],
    ['alexander platz', 'Alexanderplatz'],
    ['chepstow rd', 'Chepstow Road'],
    ['hbf', 'Hauptbahnhof'],
    ['brandenburg gate', 'Brandenburger Tor'],
    ['тверская', 'Тверская улица'],
  ])('finds %j as %s', (query, expectedName) => {
    expect(search(query)[0].name).toBe(expectedName);
  });

  it.each(['Königstraße', 'Rosenweg', 'Lidl'])('finds %s whichever letter is missing', (word) => {
    const queries = [...word].map((_, index) => word.slice(0, index) + word.slice(index + 1));

    expect(new Set(queries.map((query) => search(query)[0]?.name))).toEqual(new Set([word]));
  });

  it.each(['alexnaderplatz', 'alexamderplatz', 'allexanderplatz'])('corrects %j', (query) => {
    expect(search(query)[0].name).toBe('Alexanderplatz');
  });

  it.each(['', ' , ', '%_\\', '🚲', 'qqqq zzzz'])('finds nothing for %j', (query) => {
    expect(search(query)).toEqual([]);
  });

  it('finds nothing by a keyword alone', () => {
    expect(search('berlin')).toEqual([]);
  });
});

describe('searchPlaces by address', () => {
  it.each([
    ['Königstraße 12', 'Königstraße 12'],
    ['12 Königstraße', 'Königstraße 12'],
    ['königstr.12', 'Königstraße 12'],
    ['königstr12', 'Königstraße 12'],
    ['König Str 12', 'Königstraße 12'],
    ['Königstraße 12a', 'Königstraße 12 A'],
    ['Königstraße 12 a', 'Königstraße 12 A'],
    ['Königstraße 22', 'Königstraße 20-24'],
    ['Königstraße 20-24', 'Königstraße 20-24'],
    ['Königstraße 12, 10115 Berlin, Germany', 'Königstraße 12'],
    ['Straße des 17. Juni 135', 'Straße des 17. Juni 135'],
  ])('finds %j as %s', (query, expectedName) => {
    expect(search(query)[0]).toMatchObject({ name: expectedName, kind: 'address' });
  });

  it('marks the street approximate for a number that is not mapped', () => {
    expect(search('Königstraße 38')[0]).toMatchObject({ name: 'Königstraße', isApproximate: true });
  });

  it('positions an unmapped number at the closest mapped one', () => {
    expect(search('Königstraße 38')[0].lng).toBe(search('Königstraße 40')[0].lng);
  });

  it('ranks the nearby street above the mapped number in a distant town', () => {
    const index = indexPlaces(
      createStreet('Hauptstraße', 40_000, ['7']),
      createStreet('Hauptstraße'),
    );

    expect(search('Hauptstraße 7', index)[0].isApproximate).toBe(true);
  });

  it('reads a number in the name of a street as no house number', () => {
    expect(search('Straße des 17. Juni')[0].isApproximate).toBeUndefined();
  });

  it('writes the number first where that is the custom', () => {
    const records = [createStreet('High Street', 0, ['12'])];
    const index = buildPlaceIndex({ records, isNumberFirst: true });

    expect(search('high st 12', index)[0].name).toBe('12 High Street');
  });
});

describe('searchPlaces ranking', () => {
  const branches = indexPlaces(
    createVenue('Rewe', 5000, { context: 'Pankow', keywords: ['Pankow'] }),
    createVenue('Rewe', 300, { context: 'Mitte' }),
    createVenue('Rewe', 2000, { context: 'Wedding' }),
  );

  it('lists the nearest first among equals', () => {
    const contexts = search('rewe', branches).map(({ context }) => context);

    expect(contexts).toEqual(['Mitte', 'Wedding', 'Pankow']);
  });

  it('narrows by a keyword', () => {
    expect(search('rewe pankow', branches)).toMatchObject([{ context: 'Pankow' }]);
  });

  it('ranks an important place above a small one whose whole name is typed', () => {
    const index = indexPlaces(
      createVenue('Alex'),
      createVenue('Alexanderplatz', 0, { importance: 1 }),
    );

    expect(search('alex', index)[0].name).toBe('Alexanderplatz');
  });

  it('ranks the typed spelling above a nearer correction', () => {
    const index = indexPlaces(createStreet('Burgstraße'), createStreet('Bergstraße', 3000));

    expect(search('bergstraße', index)[0].name).toBe('Bergstraße');
  });

  it('returns the nearest ten of many matches', () => {
    const venues = Array.from({ length: 99 }, (_, index) =>
      createVenue('Kiosk', (99 - index) * 200, { context: String(99 - index) }),
    );

    const contexts = search('k', indexPlaces(...venues)).map(({ context }) => Number(context));

    expect(contexts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('lists a place of two overlapping indexes once', () => {
    expect(searchPlaces([city, city], 'hauptbahnhof')).toHaveLength(1);
  });
});
