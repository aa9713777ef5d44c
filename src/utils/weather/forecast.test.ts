import { createFakeWeather } from '../../../test/fakes/fake-weather.ts';
import { listHours } from './forecast.ts';

const getTime = (hours: number, minutes = 0) => new Date(2026, 5, 1, hours, minutes).getTime();

const WEATHER = {
  ...createFakeWeather(
    { 0: { tempC: 10 }, 1: { tempC: 11 }, 2: { tempC: 12 } },
    new Date(getTime(8)),
  ),
  at: new Date(getTime(8, 45)).toISOString(),
  tempC: 10.6,
};

const listTemperatures = (time: number) => listHours(WEATHER, time, 2).map(({ tempC }) => tempC);

describe('listHours', () => {
  it('starts with the current conditions during their hour', () => {
    expect(listTemperatures(getTime(8, 50))).toEqual([10.6, 11]);
  });

  it('starts with the forecast from the next hour on', () => {
    expect(listTemperatures(getTime(9))).toEqual([11, 12]);
  });

  it('is empty beyond the forecast', () => {
    expect(listTemperatures(getTime(200))).toEqual([]);
  });
});
