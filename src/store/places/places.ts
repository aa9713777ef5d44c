import { z } from 'zod';

const namedPlaceSchema = z.object({
  name: z.string(),
  /** The street or district that distinguishes places of one name. */
  context: z.string().optional(),
  lat: z.number(),
  lng: z.number(),
});

export type NamedPlace = z.infer<typeof namedPlaceSchema>;
