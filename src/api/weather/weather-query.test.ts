import { range } from 'es-toolkit';

import { startTestRuntime } from '../../../test/test-runtime.ts';
import { createWeatherQuery, findCachedWeather } from './weather-query.ts';

async function loadLatitudes(latitudes: number[]) {
  const { api, queryClient } = (await startTestRuntime()).runtime;
  for (const lat of latitudes)
    await queryClient.fetchQuery(createWeatherQuery(api, { lat, lng: 13 }));
  return queryClient;
}

describe('the cached weather', () => {
  it('stands in for an adjacent cell', async () => {
    const queryClient = await loadLatitudes([52.5]);
    expect(findCachedWeather(queryClient, { lat: 52.6, lng: 13 })?.tempC).toBe(14);
  });

  it('does not stand in for another city', async () => {
    const queryClient = await loadLatitudes([52.5]);
    expect(findCachedWeather(queryClient, { lat: 53, lng: 13 })).toBeUndefined();
  });

  it('keeps twelve cells beside the newest', async () => {
    const queryClient = await loadLatitudes(range(20));
    expect(queryClient.getQueriesData({ queryKey: ['weather'] })).toHaveLength(13);
  });
});
