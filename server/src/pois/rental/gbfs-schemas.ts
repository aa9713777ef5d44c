import { fromUnixTime } from 'date-fns';
import { z } from 'zod';

/** Drops the items that do not match, so that one bad station does not hide the others. */
function createLenientArray<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((values) => values.flatMap((value) => item.safeParse(value).data ?? []));
}

/** Some version 1 feeds send a number. */
const identifier = z.union([z.string(), z.number()]).transform(String);

/** 1 or 0 in version 1. */
const flag = z.union([z.boolean(), z.number()]).transform(Boolean);

/** Epoch seconds before version 3. */
const timestamp = z.union([
  z.uint32().transform((seconds) => fromUnixTime(seconds)),
  z.iso.datetime({ offset: true }).transform((text) => new Date(text)),
]);

/** One text per language in version 3. */
const stationName = z.union([
  z.string(),
  z.array(z.object({ text: z.string() })).transform((texts) => texts.at(0)?.text ?? ''),
]);

const count = z.int().nonnegative();

const feedList = z.object({
  feeds: createLenientArray(z.object({ name: z.string(), url: z.url({ protocol: /^https?$/ }) })),
});

export const discoverySchema = z.object({
  data: z.union([
    feedList,
    // One list per language before version 3.
    z
      .record(z.string(), feedList)
      .transform((lists) => ({ feeds: Object.values(lists).flatMap(({ feeds }) => feeds) })),
  ]),
});

export const stationInformationSchema = z.object({
  data: z.object({
    stations: createLenientArray(
      z.object({
        station_id: identifier,
        name: stationName.catch(''),
        lat: z.number().min(-90).max(90),
        lon: z.number().min(-180).max(180),
        capacity: count.optional().catch(undefined),
      }),
    ),
  }),
});

const stationStatus = z.object({
  station_id: identifier,
  is_installed: flag,
  is_renting: flag,
  num_bikes_available: count.nullish(),
  num_vehicles_available: count.nullish(),
  vehicle_types_available: z.array(z.object({ vehicle_type_id: identifier, count })).nullish(),
});

export type StationStatus = z.infer<typeof stationStatus>;

export const stationStatusSchema = z.object({
  last_updated: timestamp.optional().catch(undefined),
  data: z.object({ stations: createLenientArray(stationStatus) }),
});

export const vehicleTypesSchema = z.object({
  data: z.object({
    vehicle_types: createLenientArray(
      z.object({ vehicle_type_id: identifier, form_factor: z.string() }),
    ),
  }),
});
