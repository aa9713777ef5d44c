import { createParamDecorator } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import type { UserRole } from '../users/dto/user.dto.ts';
import type { AuthenticatedRequest } from './session-user.ts';

/** Lets guests call a route. A token that is sent must still be valid. */
export const Public = Reflector.createDecorator<void, boolean>({ transform: () => true });

export const RequireRole = Reflector.createDecorator<UserRole>();

/** Injects the `SessionUser`, which is `undefined` for a guest on a public route. */
export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
