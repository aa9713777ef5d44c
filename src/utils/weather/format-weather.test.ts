import { getLocales } from 'expo-localization';

import { formatPrecipitation, formatTemperature } from './format-weather.ts';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

describe('formatTemperature', () => {
  it.each([
    ['km', 'fahrenheit', '20°'],
    ['mi', 'celsius', '20°'],
    ['mi', 'fahrenheit', '68°'],
  ])('with %s on a phone set to %s shows 20 °C as %s', (units, temperatureUnit, expected) => {
    getLocales.mockReturnValue([{ temperatureUnit }]);
    expect(formatTemperature(20, units)).toBe(expected);
  });

  it('shows no negative zero', () => {
    expect(formatTemperature(-0.3, 'km')).toBe('0°');
  });
});

describe('formatPrecipitation', () => {
  it('never rounds light rain to zero inches', () => {
    getLocales.mockReturnValue([{ temperatureUnit: 'fahrenheit' }]);
    expect(formatPrecipitation(0.1, 'mi')).toBe('0.01 in');
  });
});
