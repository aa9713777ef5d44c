import { i18n } from '../i18n/i18n.ts';
import type { pois } from '../i18n/locales/en/pois.ts';

const KEYWORD_PATTERN = /\b(24\/7|Mo|Tu|We|Th|Fr|Sa|Su|PH|SH|off)\b/g;

type Keyword = keyof typeof pois.openingHours;

/** Spells out the abbreviations of an OpenStreetMap `opening_hours` value, one rule a line. */
export function formatOpeningHours(openingHours: string): string {
  return openingHours
    .replace(KEYWORD_PATTERN, (keyword) => i18n.t(`pois.openingHours.${keyword as Keyword}`))
    .replaceAll('-', '–')
    .replaceAll('"', '')
    .replace(/,\s*/g, ', ')
    .split(/;|\|\|/)
    .map((rule) => rule.trim())
    .filter(Boolean)
    .join('\n');
}
