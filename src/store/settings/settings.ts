import { z } from 'zod';

import { BIKE_TYPES, ROUTE_MODES } from '../../../core/routing/route-request.ts';

export const SETTINGS_STORAGE_KEY = 'settings:v1';

export const THEMES = ['light', 'dark', 'system'] as const;
export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

/** A missing or invalid field takes its default, and leaves the other fields as stored. */
export const settingsSchema = z.object({
  isOnboarded: z.boolean().catch(false),
  theme: z.enum(THEMES).catch('system'),
  units: z.enum(UNITS).catch('km'),
  voice: z.boolean().catch(true),
  defaultMode: z.enum(ROUTE_MODES).catch('safe'),
  avoidUnpaved: z.boolean().catch(false),
  bikeType: z.enum(BIKE_TYPES).catch('city'),
  /** Local time as HH:mm, or null when the daily notification is off. */
  weatherNotifyTime: z.iso.time({ precision: -1 }).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
