import { tokenizeText } from './tokenize-text.ts';

/** One way to read a query. */
export interface QueryInterpretation {
  terms: string[];
  houseNumber?: string;
}

const MAX_TERM_COUNT = 8;
const MAX_SECTION_COUNT = 4;
const MAX_HOUSE_NUMBER_COUNT = 2;

/** Five digits anywhere but first, or four after a comma. */
const POSTCODE = /\s\d{5}\b|(,)\s*\d{4,5}\b/g;
const HOUSE_NUMBER = /^\d+[a-z]?$/;

/**
 * Returns the terms of `query`, then its terms without each trailing comma-separated section. A
 * pasted address often ends in a state or country that the index does not hold.
 */
export function listTermSets(query: string): string[][] {
  const sections = query.trim().replace(POSTCODE, '$1 ').split(',', MAX_SECTION_COUNT);
  return sections
    .map((_, droppedCount) =>
      tokenizeQuery(sections.slice(0, sections.length - droppedCount).join()),
    )
    .filter((terms) => terms.length > 0);
}

/** Reads `terms` as a name and, for each number among them, as an address. */
export function listInterpretations(terms: string[]): QueryInterpretation[] {
  const houseNumbers = terms.filter((term) => HOUSE_NUMBER.test(term));
  return [undefined, ...houseNumbers.slice(0, MAX_HOUSE_NUMBER_COUNT)].flatMap((houseNumber) =>
    listCompoundVariants(terms.filter((term) => term !== houseNumber)).map((variant) => ({
      terms: variant,
      houseNumber,
    })),
  );
}

function tokenizeQuery(query: string): string[] {
  const text = query
    // "Hauptstr5" has a house number, and "12 a" and "12-14" are one house each.
    .replace(/([a-z]{3})(\d)/gi, '$1 $2')
    .replace(/(\D\s\d+)\s([a-h])(?=,|\s|$)/gi, '$1$2')
    .replace(/(\d+[a-z]?)\s?[-–/]\s?\d+[a-z]?\b/gi, '$1');
  return [...new Set(tokenizeText(text))].slice(0, MAX_TERM_COUNT);
}

/** Adds the variants with two neighbouring terms joined: "alexander platz" is Alexanderplatz. */
function listCompoundVariants(terms: string[]): string[][] {
  const variants = terms
    .slice(1)
    .map((term, index) => [
      ...terms.slice(0, index),
      terms[index] + term,
      ...terms.slice(index + 2),
    ]);
  return [terms, ...variants];
}
