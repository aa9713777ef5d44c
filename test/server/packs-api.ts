import type { RequestRouter } from './request-router.ts';

export class PacksApi {
  constructor(readonly router: RequestRouter) {}
}
