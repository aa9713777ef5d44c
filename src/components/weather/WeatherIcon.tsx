import type { ReactElement } from 'react';

import type { WeatherSnapshot } from '../../api/weather/weather-query.ts';
import { useScheme } from '../../theme/usePalette.ts';
import { WEATHER_COLORS, type WeatherColors } from '../../theme/weather-colors.ts';
import { Icon, type IconName } from '../ui/Icon.tsx';

type Glyphs = Record<WeatherSnapshot['code'], [IconName, keyof WeatherColors]>;

const DAY_GLYPHS: Glyphs = {
  clear: ['sunny', 'sun'],
  partlyCloudy: ['partly-sunny', 'sun'],
  cloudy: ['cloudy', 'cloud'],
  fog: ['material:weather-fog', 'cloud'],
  drizzle: ['rainy-outline', 'water'],
  rain: ['rainy', 'water'],
  freezingRain: ['material:weather-snowy-rainy', 'water'],
  snow: ['snow', 'water'],
  thunderstorm: ['thunderstorm', 'moon'],
  unknown: ['thermometer-outline', 'cloud'],
};

const NIGHT_GLYPHS: Glyphs = {
  ...DAY_GLYPHS,
  clear: ['moon', 'moon'],
  partlyCloudy: ['cloudy-night', 'moon'],
};

interface Props {
  snapshot: WeatherSnapshot;
  size: number;
}

export function WeatherIcon({ snapshot, size }: Props): ReactElement {
  const colors = WEATHER_COLORS[useScheme()];
  const [name, color] = (snapshot.isDaylight ? DAY_GLYPHS : NIGHT_GLYPHS)[snapshot.code];
  return <Icon name={name} color={colors[color]} size={size} />;
}
