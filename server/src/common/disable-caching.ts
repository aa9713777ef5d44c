import type { NextFunction, Request, Response } from 'express';

/**
 * Keeps responses out of the phone's HTTP cache, which outlives a sign-out and an account
 * deletion. A route with public, cacheable content sets its own header.
 */
export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
