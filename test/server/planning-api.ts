import type { RequestRouter } from './request-router.ts';

export class PlanningApi {
  constructor(readonly router: RequestRouter) {}
}
