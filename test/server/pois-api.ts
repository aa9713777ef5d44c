import type { RequestRouter } from './request-router.ts';

export class PoisApi {
  constructor(readonly router: RequestRouter) {}
}
