import type { ColorScheme } from './palettes.ts';

const lightWeatherColors = { sun: '#D99A00', moon: '#5B6BB5', cloud: '#74837F', water: '#1A66D6' };

export type WeatherColors = typeof lightWeatherColors;

export const WEATHER_COLORS: Record<ColorScheme, WeatherColors> = {
  light: lightWeatherColors,
  dark: { sun: '#F2C14E', moon: '#B3BEF2', cloud: '#A5B3B0', water: '#8DB9F7' },
};

/** In the order of the air quality index's levels, and the same in both schemes. */
export const AIR_COLORS = ['#2BC4BC', '#50CCAA', '#E9CE32', '#F55A50', '#B5224F', '#93399A'];
