/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Only abbreviations that are no prefix of their word, since every term matches as a prefix. */
const ABBREVIATIONS = new Map([
  ['bhf', 'bahnhof'],
  ['blvd', 'boulevard'],
  ['ct', 'court'],
  ['hbf', 'hauptbahnhof'],
  ['hwy', 'highway'],
  ['ln', 'lane'],
  ['nw', 'northwest'],
  ['pkwy', 'parkway'],
  ['rd', 'road'],
]);

const MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’`´]/g;
/** Everything but digits, a–z and the letters of other scripts. */
const SEPARATORS = /[^0-9a-z\u00c0-\u1fff\u3040-\ud7ff]+/;

/** Splits `text` into words in which the spellings of a letter are equal: ö, oe and o give o. */
export function tokenizeText(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_APOSTROPHES, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_SPELLINGS[letter])
    .replace(/([aou])e+/g, '$1')
    .split(SEPARATORS)
    .filter((word) => word !== '')
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}
