import type { Request } from 'express';

import type { UserPlan, UserRole } from '../users/dto/user.dto.ts';

/** The rider behind a request. Role and plan are read from the database for each request. */
export interface SessionUser {
  id: string;
  role: UserRole;
  plan: UserPlan;
}

export interface AuthenticatedRequest extends Request {
  user?: SessionUser;
}

/** Returns an empty string for a request without a token. */
export function readBearerToken(request: Request): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}
