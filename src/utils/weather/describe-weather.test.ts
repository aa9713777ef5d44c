import { createFakeWeather } from '../../../test/fakes/fake-weather.ts';
import { describeOutlook, describeRidingRisk } from './describe-weather.ts';

const NOON = new Date(2026, 5, 1, 12);

describe('describeOutlook', () => {
  it.each([
    ['Dry for 12 h', {}],
    ['Dry until 15:00', { 3: { precipMm: 0.4 } }],
    ['Rain until 14:00', { 0: { precipMm: 1 }, 1: { precipMm: 2 } }],
    ['Snow until 13:00', { 0: { precipMm: 1, code: 'snow' } }],
  ])('says "%s"', (expected, changes) => {
    expect(describeOutlook(createFakeWeather(changes, NOON).hourly)).toBe(expected);
  });

  it('promises nothing beyond an hour of unknown precipitation', () => {
    const { hourly } = createFakeWeather({ 4: { precipMm: null } }, NOON);
    expect(describeOutlook(hourly)).toBe('Dry for 4 h');
  });
});

describe('describeRidingRisk', () => {
  it.each([
    ['icy', { tempC: 0 }],
    ['Strong wind', { windKph: 45 }],
    ['hot', { tempC: 32 }],
    ['lights', { code: 'fog' }],
    ['Thunderstorms', { code: 'thunderstorm', windKph: 60 }],
  ])('mentions "%s" for %j', (expected, changes) => {
    expect(describeRidingRisk(createFakeWeather({ 0: changes }))).toContain(expected);
  });

  it('has no advice for mild weather', () => {
    expect(describeRidingRisk(createFakeWeather())).toBeUndefined();
  });
});
