import { createFakeWeather } from '../fakes/fake-weather.ts';
import type { RequestRouter } from './request-router.ts';

export class WeatherApi {
  forecast = createFakeWeather();
  /** The query string of each request. */
  readonly queries: string[] = [];

  constructor(router: RequestRouter) {
    router.handle('get', '/v1/weather', ({ query }) => {
      this.queries.push(query.toString());
      return this.forecast;
    });
  }
}
