import { TZDate } from '@date-fns/tz';

import { createFakeWeather } from '../../../test/fakes/fake-weather.ts';
import { planNotifications } from './plan-notifications.ts';

const MIDNIGHT = new Date(2026, 5, 1);

const createPlan = (changesByHour = {}, currentTime = MIDNIGHT) =>
  planNotifications({
    timeOfDay: '07:30',
    currentTime,
    units: 'km',
    weather: createFakeWeather(changesByHour, MIDNIGHT),
  });

describe('planNotifications', () => {
  it("describes each day with that day's forecast", () => {
    const [today, tomorrow] = createPlan({ 7: { tempC: 9 }, 31: { tempC: 21, code: 'clear' } });

    expect(today.content.title).toBe('Partly cloudy, 9° now, up to 14°');
    expect(tomorrow.content.title).toBe('Clear, 21° now');
  });

  it.each([
    ['No rain for the next 12 hours.', {}],
    ['Rain now, 0.5 mm in all.', { 7: { precipMm: 0.5 } }],
    [
      'Snow from 15:00, 2.3 mm in all.',
      { 15: { precipMm: 2, code: 'snow' }, 16: { precipMm: 0.3 } },
    ],
    ['No rain forecast is available.', { 9: { precipMm: null } }],
    ['Air quality is unavailable right now.', { 7: { eaqi: null } }],
  ])('says "%s"', (expected, changes) => {
    expect(createPlan(changes)[0].content.body).toContain(expected);
  });

  it('uses a plain reminder beyond the forecast', () => {
    expect(createPlan()[5].content.title).toBe('Riding today?');
  });

  it("skips today's time once it has passed", () => {
    const [first] = createPlan({}, new Date(2026, 5, 1, 7, 30));
    expect(first.time).toEqual(new Date(2026, 5, 2, 7, 30));
  });

  it.each([
    ['starts', '2026-03-28T06:30Z', '2026-03-29T05:30Z'],
    ['ends', '2026-10-24T05:30Z', '2026-10-25T06:30Z'],
  ])('keeps 07:30 when daylight saving %s', (_title, before, after) => {
    const plan = createPlan({}, new TZDate(Date.parse(before) - 60_000, 'Europe/Berlin'));
    const times = plan.slice(0, 2).map(({ time }) => time.getTime());
    expect(times).toEqual([Date.parse(before), Date.parse(after)]);
  });
});
