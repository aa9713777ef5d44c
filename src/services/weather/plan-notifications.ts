import { addDays } from 'date-fns/addDays';
import { range, sumBy } from 'es-toolkit';

import type { Weather, WeatherSnapshot } from '../../api/weather/weather-query.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { Units } from '../../store/settings/settings.ts';
import { setTimeOfDay } from '../../utils/time-of-day.ts';
import {
  describeAir,
  describeRidingRisk,
  OUTLOOK_HOUR_COUNT,
} from '../../utils/weather/describe-weather.ts';
import { getPrecipitationKind, isWet, listHours } from '../../utils/weather/forecast.ts';
import {
  formatHour,
  formatPrecipitation,
  formatTemperature,
} from '../../utils/weather/format-weather.ts';
import type { NotificationContent } from '../notifier/notifier.ts';

/** iOS keeps at most 64 scheduled notifications. */
const SCHEDULED_DAY_COUNT = 28;

interface NotificationPlan {
  /** Local time as HH:mm. */
  timeOfDay: string;
  currentTime: Date;
  units: Units;
  weather?: Weather;
}

interface PlannedNotification {
  time: Date;
  content: NotificationContent;
}

/** Plans one notification a day. A day beyond the forecast gets a plain reminder. */
export function planNotifications({
  timeOfDay,
  currentTime,
  units,
  weather,
}: NotificationPlan): PlannedNotification[] {
  return range(SCHEDULED_DAY_COUNT)
    .map((dayOffset) => setTimeOfDay(addDays(currentTime, dayOffset), timeOfDay))
    .filter((time) => time > currentTime)
    .map((time) => {
      const hours = weather ? listHours(weather, time.getTime(), OUTLOOK_HOUR_COUNT) : [];
      return { time, content: hours.length > 0 ? describeDay(hours, units) : createReminder() };
    });
}

function describeDay(hours: WeatherSnapshot[], units: Units): NotificationContent {
  const [{ code, tempC, eaqi }] = hours;
  const condition = i18n.t(`weather.codes.${code}`);
  const temperature = formatTemperature(tempC, units);
  const high = formatTemperature(Math.max(...hours.map((hour) => hour.tempC)), units);
  const titleKey = high === temperature ? 'titleAtHigh' : 'title';
  const air =
    eaqi === null
      ? i18n.t('weather.air.unavailable')
      : i18n.t('weather.notification.air', { summary: describeAir(eaqi), eaqi });

  return {
    title: i18n.t(`weather.notification.${titleKey}`, { condition, temperature, high }),
    body: [describeRain(hours, units), air, describeRidingRisk(hours[0])].filter(Boolean).join(' '),
  };
}

function describeRain(hours: WeatherSnapshot[], units: Units): string {
  const firstWetHour = hours.find(isWet);
  if (!firstWetHour) {
    return hours.some(({ precipMm }) => precipMm === null)
      ? i18n.t('weather.notification.rainUnknown')
      : i18n.t('weather.notification.dry', { hours: hours.length });
  }

  const timing = firstWetHour === hours[0] ? 'wetNow' : 'wetLater';
  const totalMm = sumBy(hours, ({ precipMm }) => precipMm ?? 0);
  return i18n.t(`weather.notification.${timing}.${getPrecipitationKind(firstWetHour)}`, {
    time: formatHour(firstWetHour.at),
    amount: formatPrecipitation(totalMm, units),
  });
}

function createReminder(): NotificationContent {
  return {
    title: i18n.t('weather.notification.reminderTitle'),
    body: i18n.t('weather.notification.reminderBody'),
  };
}
