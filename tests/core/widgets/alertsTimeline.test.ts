import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/duration';
import {
  createNowcast,
  createRule,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  NEW_YORK,
  NOW,
} from '../../support/factories';
import {
  createHourlyForecast,
  createWidgetPlace,
  readTimeline,
  SHOWER_STEPS_MM,
} from '../../support/widgetSnapshots';

const FROST_RULE = createRule();
const WIND_RULE = createRule({ type: 'wind', threshold: 17 });
const RAIN_RULE = createRule({ type: 'rainSoon', threshold: 0.1, leadMinutes: 30 });

const ALL_TYPES_ACTIVE = {
  rules: [
    WIND_RULE,
    FROST_RULE,
    RAIN_RULE,
    createRule({ type: 'heat', threshold: 30 }),
    createRule({ type: 'heavyRain', threshold: 10 }),
  ],
  forecast: createHourlyForecast({
    1: { tempC: 31 },
    4: { precipMm: 12 },
    15: { tempC: -3 },
    23: { gustMs: 18.3 },
  }),
  nowcast: createNowcast(SHOWER_STEPS_MM),
};

function readAlerts(options, time) {
  return readTimeline(createWidgetPlace(options).alerts, time);
}

describe('active alerts', () => {
  it('lists them earliest first', () => {
    expect(
      readAlerts(ALL_TYPES_ACTIVE).items.map(({ text, timeText }) => [text, timeText]),
    ).toEqual([
      ['Rain, about 2.4 mm', '14:35'],
      ['Heat, up to 31°', '15:00'],
      ['Heavy rain, 12.0 mm/h', '18:00'],
      ['Frost, down to −3°', 'Mon 05:00'],
      ['Gusts up to 66 km/h', 'Mon 13:00'],
    ]);
  });

  it('counts them', () => {
    expect(readAlerts(ALL_TYPES_ACTIVE)).toMatchObject({ summary: '5 alerts', countText: '5' });
  });

  it('converts their values', () => {
    const { items } = readAlerts({ ...ALL_TYPES_ACTIVE, units: IMPERIAL_UNITS });
    expect(items.map((item) => item.valueText)).toEqual([
      '0.09 in',
      '88°',
      '0.47 in/h',
      '27°',
      '41 mph',
    ]);
  });

  it('describes them in German', () => {
    const { items } = readAlerts({ ...ALL_TYPES_ACTIVE, locale: GERMAN_LOCALE });
    expect(items.map((item) => item.text)).toEqual([
      'Regen, etwa 2,4 mm',
      'Hitze, bis 31°',
      'Starkregen, 12,0 mm/h',
      'Frost, bis −3°',
      'Böen bis 66 km/h',
    ]);
  });

  it('marks an estimated gust', () => {
    const forecast = createHourlyForecast({ 2: { windMs: 11 } });
    expect(readAlerts({ rules: [WIND_RULE], forecast }).items[0].text).toBe(
      'Gusts up to 67 km/h (est.)',
    );
  });

  it('gives the time in the zone of the place', () => {
    const now = Date.parse('2027-01-09T04:00Z');
    const forecast = createHourlyForecast({ 23: { tempC: -3 } }, now);
    expect(
      readAlerts({ now, place: NEW_YORK, rules: [FROST_RULE], forecast }, now).items[0].timeText,
    ).toBe('Sat 22:00');
  });
});

describe('alerts as time passes', () => {
  const now = Date.parse('2027-04-12T00:00+02:00');
  const frost = { tempC: -3 };
  const frostNight = {
    now,
    rules: [FROST_RULE],
    forecast: createHourlyForecast({ 3: frost, 4: frost, 5: frost }, now),
  };

  it('says "Now" during the event', () => {
    expect(readAlerts(frostNight, '2027-04-12T04:30+02:00').items[0].timeText).toBe('Now');
  });

  it('has no active alert at 09:00 for frost from 03:00 to 06:00', () => {
    expect(readAlerts(frostNight, '2027-04-12T09:00+02:00')).toEqual({
      items: [],
      summary: 'No active alerts',
      countText: '0',
    });
  });

  it('adds an alert when its event enters the window', () => {
    const { alerts } = createWidgetPlace({
      rules: [FROST_RULE],
      forecast: createHourlyForecast({ 24: frost }),
    });
    expect([NOW, NOW + HOUR_MS].map((time) => readTimeline(alerts, time).summary)).toEqual([
      'No active alerts',
      '1 alert',
    ]);
  });

  it('gives no all-clear from a forecast older than 12 h', () => {
    expect(readAlerts({ rules: [FROST_RULE] }, NOW + 12 * HOUR_MS + MINUTE_MS)).toEqual({
      items: [],
      summary: 'No recent data',
      countText: '–',
    });
  });

  it('gives no all-clear from a radar run older than 20 min', () => {
    const options = { rules: [RAIN_RULE], nowcast: createNowcast([]) };
    expect(readAlerts(options, NOW + 21 * MINUTE_MS).summary).toBe('No recent data');
  });
});

describe('a place without unpaused rules', () => {
  it('says that no alert is set up', () => {
    expect(readAlerts({ rules: [] }).summary).toBe('No alerts set up');
  });

  it('says that all alerts are paused', () => {
    expect(readAlerts({ ...ALL_TYPES_ACTIVE, rules: [createRule({ paused: true })] }).summary).toBe(
      'All alerts paused',
    );
  });
});
