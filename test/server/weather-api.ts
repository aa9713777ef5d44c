import type { RequestRouter } from './request-router.ts';

export class WeatherApi {
  constructor(readonly router: RequestRouter) {}
}
