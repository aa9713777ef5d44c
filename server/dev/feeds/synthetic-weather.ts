import { getUnixTime } from 'date-fns';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { mapValues, range, round } from 'es-toolkit';

const HOUR_COUNT = 120;
/** Not a divisor of 24, so that the rain comes at another time each day. */
const SHOWER_PERIOD_HOURS = 13;

/** Hour by hour through one period: the WMO code and the millimetres that follow. */
const SHOWER_CYCLE = [
  [2, 0],
  [1, 0],
  [0, 0],
  [0, 0],
  [1, 0],
  [2, 0],
  [2, 0],
  [2, 0],
  [3, 0],
  [51, 0.3],
  [61, 1.4],
  [3, 0],
  [2, 0],
];

/** Returns the feed's variables for an hour since the epoch. */
type Model = (hour: number, lng: number) => Record<string, number>;

/** From -1 at 03:00 to 1 at 15:00, in solar time. */
function getDailyWave(hour: number, lng: number): number {
  return Math.cos((2 * Math.PI * (hour + lng / 15 - 15)) / 24);
}

export const modelForecast: Model = (hour, lng) => {
  const [code] = SHOWER_CYCLE[hour % SHOWER_PERIOD_HOURS];
  const [, precipitation] = SHOWER_CYCLE[(hour - 1) % SHOWER_PERIOD_HOURS];
  const wave = getDailyWave(hour, lng);
  return {
    temperature_2m: round(15 + 4 * wave - precipitation, 1),
    precipitation,
    wind_speed_10m: round(12 + 4 * wave + 5 * precipitation, 1),
    weather_code: code,
  };
};

export const modelAirQuality: Model = (hour, lng) => {
  const wave = getDailyWave(hour, lng);
  return {
    pm2_5: round(8 - 2 * wave, 1),
    pm10: round(16 + 3 * wave, 1),
    nitrogen_dioxide: round(21 - 9 * Math.abs(wave), 1),
    ozone: round(58 + 22 * wave),
  };
};

/** Returns a body in the Open-Meteo format, from midnight UTC of the current day. */
export function createSeriesBody(model: Model, lng: number): object {
  const currentTime = getUnixTime(new Date());
  const currentHour = Math.floor(currentTime / secondsInHour);
  const firstHour = Math.floor(currentTime / secondsInDay) * 24;
  const hours = range(firstHour, firstHour + HOUR_COUNT);
  const current = model(currentHour, lng);

  return {
    current: {
      ...current,
      // What falls now is reported at the end of the hour.
      precipitation: model(currentHour + 1, lng).precipitation,
      time: currentHour * secondsInHour,
      interval: secondsInHour,
    },
    hourly: {
      ...mapValues(current, (_value, name) => hours.map((hour) => model(hour, lng)[name])),
      time: hours.map((hour) => hour * secondsInHour),
    },
  };
}
