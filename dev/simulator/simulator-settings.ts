import { z } from 'zod';

import { SAMPLE_POSITION } from '../../test/fakes/fake-location.ts';

export const SIMULATOR_STORAGE_KEY = 'simulator:v1';

const PERMISSIONS = ['granted', 'approximate', 'denied', 'disabled', 'undetermined'] as const;

export const simulatorSettingsSchema = z.object({
  /** Only a phone has a choice. A browser always uses the simulated rider. */
  usesDeviceLocation: z.boolean().default(true),
  /** Simulated seconds per real second. At zero, the rider stands still. */
  speedFactor: z.int().min(0).default(1),
  noiseM: z.number().default(0),
  permission: z.enum(PERMISSIONS).default('granted'),
  hasBackgroundLocation: z.boolean().default(true),
  isAirplaneMode: z.boolean().default(false),
  position: z.object({ lat: z.number(), lng: z.number() }).default(SAMPLE_POSITION),
  /** The time of the last fix. It runs ahead of the real time after a sped-up ride. */
  clockTime: z.number().default(0),
});

export type SimulatorSettings = z.infer<typeof simulatorSettingsSchema>;
