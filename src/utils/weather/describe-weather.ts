import { takeWhile } from 'es-toolkit';

import type { WeatherSnapshot } from '../../api/weather/weather-query.ts';
import { i18n } from '../../i18n/i18n.ts';
import { getPrecipitationKind, isWet } from './forecast.ts';
import { formatHour } from './format-weather.ts';

export const OUTLOOK_HOUR_COUNT = 12;

/** In the order of the index's levels, 1 to 6. */
export const AIR_LEVELS = [
  'good',
  'fair',
  'moderate',
  'poor',
  'veryPoor',
  'extremelyPoor',
] as const;

const MAX_ICE_TEMP_C = 1;
const MIN_HEAT_TEMP_C = 30;
/** Force 6 on the Beaufort scale. */
const MIN_STRONG_WIND_KPH = 39;

/** Says when the rain starts or stops. An hour of unknown precipitation never counts as dry. */
export function describeOutlook(hours: WeatherSnapshot[]): string {
  const [first] = hours;
  const knownHours = takeWhile(
    hours.slice(0, OUTLOOK_HOUR_COUNT),
    (hour) => hour.precipMm !== null,
  );
  const change = knownHours.find((hour) => isWet(hour) !== isWet(first));
  const kind = isWet(first) ? getPrecipitationKind(first) : 'dry';

  if (change) return i18n.t(`weather.until.${kind}`, { time: formatHour(change.at) });
  if (knownHours.length > 1) return i18n.t(`weather.lasting.${kind}`, { hours: knownHours.length });
  return i18n.t(`weather.codes.${first.code}`);
}

/** "Air fair". */
export function describeAir(eaqi: number | null): string {
  return i18n.t(
    eaqi === null ? 'weather.air.unknown' : `weather.air.levels.${AIR_LEVELS[eaqi - 1]}.summary`,
  );
}

/** Returns advice on the most serious condition for riding, if there is one. */
export function describeRidingRisk({ code, tempC, windKph }: WeatherSnapshot): string | undefined {
  if (code === 'thunderstorm') return i18n.t('weather.risks.thunderstorm');
  if (tempC <= MAX_ICE_TEMP_C || code === 'freezingRain' || code === 'snow') {
    return i18n.t('weather.risks.ice');
  }
  if (windKph !== null && windKph >= MIN_STRONG_WIND_KPH) return i18n.t('weather.risks.wind');
  if (tempC >= MIN_HEAT_TEMP_C) return i18n.t('weather.risks.heat');
  return code === 'fog' ? i18n.t('weather.risks.fog') : undefined;
}
