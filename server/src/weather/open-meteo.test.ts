import { describe, expect, it } from 'vitest';

import { createSeriesUrl, FORECAST_ENDPOINT } from './open-meteo.ts';

const createUrl = (baseUrl: string, apiKey?: string) =>
  new URL(createSeriesUrl(FORECAST_ENDPOINT, baseUrl, { lat: 52.5, lng: 13.4 }, apiKey));

describe('createSeriesUrl', () => {
  it.each([
    ['https://feed.example', '/v1/forecast'],
    ['https://feed.example/v1/forecast', '/v1/forecast'],
    ['https://feed.example/v1/forecast/', '/v1/forecast'],
    ['https://feed.example/weather/', '/weather/v1/forecast'],
  ])('resolves %s to the path %s', (baseUrl, expected) => {
    expect(createUrl(baseUrl).pathname).toBe(expected);
  });

  it('adds the API key', () => {
    expect(createUrl('https://feed.example', 'a&b').searchParams.get('apikey')).toBe('a&b');
  });
});
