const WMO_CODES = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65, 80, 81, 82],
  freezingRain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

const KNOWN_CODES = Object.keys(WMO_CODES) as (keyof typeof WMO_CODES)[];

export const WEATHER_CODES = [...KNOWN_CODES, 'unknown'] as const;
export type WeatherCode = (typeof WEATHER_CODES)[number];

export function getWeatherCode(wmoCode: number | null): WeatherCode {
  return KNOWN_CODES.find((code) => WMO_CODES[code].some((each) => each === wmoCode)) ?? 'unknown';
}
