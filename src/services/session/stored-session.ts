import { z } from 'zod';

import type { SessionState } from '../../store/session/session-slice.ts';
import { createStoredValue } from '../../store/stored-value.ts';

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  neighbourhoodId: z.string().nullable(),
  role: z.enum(['rider', 'moderator']),
  plan: z.enum(['free', 'plus']),
  xp: z.number(),
  streakDays: z.number(),
  lastRideDate: z.string().nullable(),
  createdAt: z.string(),
});

/** The last known account, for a start without a network. The token is in the keychain. */
export const storedSession = createStoredValue<SessionState>(
  'session:v1',
  z.object({
    user: userSchema.optional(),
    expiredAccount: z
      .object({ id: z.string(), email: z.string(), isPromptPending: z.boolean() })
      .optional(),
  }),
);
