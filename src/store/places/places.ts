import { z } from 'zod';

import { i18n } from '../../i18n/i18n.ts';

export const PLACES_STORAGE_KEY = 'places:v1';
export const MAX_RECENT_PLACE_COUNT = 8;
export const MAX_PLACE_LABEL_LENGTH = 40;

/** A rider has at most one place of each of these kinds. */
export const SHORTCUT_KINDS = ['home', 'work'] as const;
export type ShortcutKind = (typeof SHORTCUT_KINDS)[number];

export const SAVED_PLACE_KINDS = [...SHORTCUT_KINDS, 'other'] as const;
export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

const namedPlaceSchema = z.object({
  name: z.string(),
  /** The street or district that distinguishes places of one name. */
  context: z.string().optional(),
  lat: z.number(),
  lng: z.number(),
});

const savedPlaceSchema = z.object({
  id: z.string(),
  kind: z.enum(SAVED_PLACE_KINDS),
  /** The rider's own name for a place of kind `other`. */
  label: z.string().optional(),
  place: namedPlaceSchema,
});

export const placesSchema = z.object({
  saved: z.array(savedPlaceSchema),
  /** Newest first. */
  recent: z.array(namedPlaceSchema),
});

export type NamedPlace = z.infer<typeof namedPlaceSchema>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type Places = z.infer<typeof placesSchema>;

/** Returns the place under the rider's name for it, with its map name as the context. */
export function toNamedPlace({ kind, label, place }: SavedPlace): NamedPlace {
  const name = kind === 'other' ? label : i18n.t(`search.saved.kinds.${kind}`);
  return name && name !== place.name ? { ...place, name, context: place.name } : place;
}
