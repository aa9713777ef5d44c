import { flatMap, flatten, memoize } from 'es-toolkit';

import { ValueTable } from '../binary/value-table.ts';
import { COORDINATE_SCALE, FRACTION_SCALE, TOKEN_ROLES, type PlaceIndex } from './place-index.ts';
import type { PlaceCatalog, PlaceRecord } from './place-record.ts';
import { PLACE_KINDS } from './place.ts';
import { tokenizeText } from './tokenize-text.ts';

interface Posting {
  placeIndex: number;
  role: number;
  share: number;
}

export function buildPlaceIndex({ records, isNumberFirst }: PlaceCatalog): PlaceIndex {
  const texts = new ValueTable<string>();
  const getTextId = (text = ''): number => texts.getIndex(text);

  const addresses = flatMap(records, (record) => record.addresses ?? []);
  const postingsByToken = collectPostings(records);
  const tokens = [...postingsByToken.keys()].sort();
  const postingLists = tokens.map((token) => postingsByToken.get(token) ?? []);
  const postings = flatten(postingLists);

  return {
    isNumberFirst,
    placeNameIds: new Uint32Array(records.map(({ name }) => getTextId(name))),
    placeContextIds: new Uint32Array(records.map(({ context }) => getTextId(context))),
    placeKinds: new Uint8Array(records.map(({ kind }) => PLACE_KINDS.indexOf(kind))),
    placeImportances: new Uint8Array(records.map(({ importance }) => importance * FRACTION_SCALE)),
    placeLats: new Int32Array(records.map(({ lat }) => scaleCoordinate(lat))),
    placeLngs: new Int32Array(records.map(({ lng }) => scaleCoordinate(lng))),
    placeAddressStarts: computeStarts(records.map((record) => record.addresses?.length ?? 0)),
    addressNumberIds: new Uint32Array(addresses.map(({ houseNumber }) => getTextId(houseNumber))),
    addressContextIds: new Uint32Array(addresses.map(({ context }) => getTextId(context))),
    addressLats: new Int32Array(addresses.map(({ lat }) => scaleCoordinate(lat))),
    addressLngs: new Int32Array(addresses.map(({ lng }) => scaleCoordinate(lng))),
    tokens,
    tokenPostingStarts: computeStarts(postingLists.map((list) => list.length)),
    postingPlaces: new Uint32Array(postings.map(({ placeIndex }) => placeIndex)),
    postingRoles: new Uint8Array(postings.map(({ role }) => role)),
    postingShares: new Uint8Array(postings.map(({ share }) => share * FRACTION_SCALE)),
    texts: texts.values,
  };
}

function collectPostings(records: PlaceRecord[]): Map<string, Posting[]> {
  const tokenizeRepeatedText = memoize(tokenizeText);
  const postingsByToken = new Map<string, Posting[]>();

  records.forEach(({ name, aliases = [], keywords = [] }, placeIndex) => {
    function addPosting(token: string, role: number, share: number): void {
      const posting = { placeIndex, role, share };
      const postings = postingsByToken.get(token);
      if (postings) postings.push(posting);
      else postingsByToken.set(token, [posting]);
    }

    function addName(words: string[], startRole: number, wordRole: number): void {
      // The joined form lets "karlmarxallee" find "Karl-Marx-Allee".
      const joinedWords = words.join('');
      if (words.length > 1) addPosting(joinedWords, startRole, 1);
      words.forEach((word, position) =>
        addPosting(word, position === 0 ? startRole : wordRole, word.length / joinedWords.length),
      );
    }

    addName(tokenizeText(name), TOKEN_ROLES.nameStart, TOKEN_ROLES.nameWord);
    for (const alias of aliases) {
      addName(tokenizeRepeatedText(alias), TOKEN_ROLES.alias, TOKEN_ROLES.alias);
    }
    for (const token of new Set(flatMap(keywords, (keyword) => tokenizeRepeatedText(keyword)))) {
      addPosting(token, TOKEN_ROLES.keyword, 0);
    }
  });
  return postingsByToken;
}

function scaleCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE);
}

function computeStarts(counts: number[]): Uint32Array {
  const starts = new Uint32Array(counts.length + 1);
  counts.forEach((count, index) => (starts[index + 1] = starts[index] + count));
  return starts;
}
