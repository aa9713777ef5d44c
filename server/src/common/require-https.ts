import { HttpStatus } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

import { ApiError } from './api-error.ts';

/** Refuses plain HTTP, except for the health check, which a load balancer calls directly. */
export function requireHttps(request: Request, _response: Response, next: NextFunction): void {
  if (request.secure || request.path === '/health') return next();
  next(new ApiError(HttpStatus.FORBIDDEN, 'HTTPS_REQUIRED', 'The request must use HTTPS'));
}
