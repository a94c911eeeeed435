import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../../core/time/duration';
import { fillTemplate } from '../../../core/widgets/textTemplate';
import {
  createForecast,
  createNowcast,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  NOW,
  US_LOCALE,
} from '../../support/factories';
import {
  createHourlyForecast,
  createWidgetPlace,
  readTimeline,
  SHOWER_STEPS_MM,
} from '../../support/widgetSnapshots';

const SHOWER = createNowcast(SHOWER_STEPS_MM);
const NO_RAIN = createNowcast([]);

function readRain(options, time) {
  return readTimeline(createWidgetPlace(options).rain, time);
}

describe('rain from the radar', () => {
  it('names the start and the amount of rain ahead', () => {
    expect(readRain({ nowcast: SHOWER })).toMatchObject({
      isWet: true,
      text: 'Rain from 14:35, about 2.4 mm',
      shortText: 'Rain from 14:35',
      headline: '14:35',
    });
  });

  it('counts 5 min at 14:15 for data written at 14:00 with rain at 14:20', () => {
    const now = Date.parse('2027-04-11T14:00+02:00');
    const rain = readRain(
      { now, nowcast: createNowcast(SHOWER_STEPS_MM, now) },
      '2027-04-11T14:15+02:00',
    );
    expect(rain.countdown).toMatchObject({
      startsAt: Date.parse('2027-04-11T14:20+02:00'),
      datedText: '5 min as of 14:15',
    });
  });

  it('rounds the minutes up', () => {
    const rain = readRain({ now: NOW + 1.5 * MINUTE_MS, nowcast: SHOWER });
    expect(rain.countdown.datedText).toBe('19 min as of 14:16');
  });

  it('counts down to snow when the forecast symbol says snow', () => {
    const rain = readRain({
      nowcast: SHOWER,
      forecast: createHourlyForecast({ 0: { symbol: 'snow' } }),
    });
    expect(fillTemplate(rain.countdown.template, { minutes: '20' })).toBe('Snow in 20 min');
  });

  it('names the end once the rain has started', () => {
    expect(readRain({ nowcast: SHOWER }, '2027-04-11T14:35+02:00')).toMatchObject({
      text: 'Rain until 14:50',
      headline: 'Now',
      countdown: null,
    });
  });

  it('is dry until the last step once the rain has passed', () => {
    expect(readRain({ nowcast: SHOWER }, '2027-04-11T14:50+02:00')).toMatchObject({
      isWet: false,
      text: 'Dry until 16:15',
    });
  });

  it('names the last step for rain without an end', () => {
    expect(readRain({ nowcast: createNowcast(Array(25).fill(0.3)) }).text).toBe(
      'Rain until at least 16:15',
    );
  });

  it('gives a lower bound for rain at the end of the nowcast', () => {
    const nowcast = createNowcast([...Array(23).fill(0), 0.2, 0.2]);
    expect(readRain({ nowcast }).text).toBe('Rain from 16:10, at least 0.4 mm');
  });

  it('mentions drizzle', () => {
    const nowcast = createNowcast([0, 0.04, 0.04, 0.04]);
    expect(readRain({ nowcast }).text).toBe('Dry until 16:15. Drizzle possible from 14:20');
  });

  it('starts the bars at the current step', () => {
    expect(readRain({ nowcast: SHOWER }, '2027-04-11T14:32+02:00').bars.slice(0, 3)).toEqual([
      { height: 0.04, kind: 'drizzle' },
      { height: 0.5, kind: 'rain' },
      { height: 1, kind: 'rain' },
    ]);
  });

  it('shows the time of the run as its age', () => {
    expect(readRain({ nowcast: NO_RAIN }, '2027-04-11T15:00+02:00').ageText).toBe('Radar 14:15');
  });

  it.each([
    [{ locale: GERMAN_LOCALE }, 'Regen ab 14:35, etwa 2,4 mm'],
    [{ locale: US_LOCALE, units: IMPERIAL_UNITS }, 'Rain from 2:35 PM, about 0.09 in'],
  ])('follows the locale and the units (%#)', (options, expected) => {
    expect(readRain({ nowcast: SHOWER, ...options }).text).toBe(expected);
  });
});

describe('the change from radar to forecast', () => {
  it('keeps the radar for 59 min after the run', () => {
    expect(readRain({ nowcast: NO_RAIN }, NOW + 59 * MINUTE_MS).text).toBe('Dry until 16:15');
  });

  it('makes no radar claim from 60 min after the run', () => {
    expect(readRain({ nowcast: NO_RAIN }, NOW + 60 * MINUTE_MS)).toMatchObject({
      text: 'Forecast: dry for the next 24 h',
      bars: [],
      ageText: 'Updated 14:15',
    });
  });

  it('ignores a run that is already 65 min old', () => {
    const nowcast = createNowcast(Array(25).fill(1), NOW - 65 * MINUTE_MS);
    expect(readRain({ nowcast }).text).toBe('Forecast: dry for the next 24 h');
  });

  it('prefers a wet forecast to an all-zero nowcast, which may be an outage', () => {
    const forecast = createHourlyForecast({ 0: { precipMm: 2 }, 1: { precipMm: 2 } });
    expect(readRain({ nowcast: NO_RAIN, forecast }).text).toBe('Forecast: about 2.0 mm by 15:00');
  });

  it('has no data after the radar when there is no forecast', () => {
    expect(readRain({ nowcast: NO_RAIN, forecast: null }, NOW + 60 * MINUTE_MS)).toBeNull();
  });
});

describe('rain from the forecast', () => {
  it('names the next wet hour', () => {
    expect(readRain({ forecast: createHourlyForecast({ 5: { precipMm: 0.4 } }) }).text).toBe(
      'Forecast: dry until 19:00',
    );
  });

  it('adds the weekday to a wet hour on the next day', () => {
    expect(readRain({ forecast: createHourlyForecast({ 15: { precipMm: 0.4 } }) }).text).toBe(
      'Forecast: dry until Mon 05:00',
    );
  });

  it('gives the amount when the wet hour has come', () => {
    const forecast = createHourlyForecast({ 5: { precipMm: 1.3 } });
    expect(readRain({ forecast }, '2027-04-11T19:30+02:00')).toMatchObject({
      isWet: true,
      text: 'Forecast: about 1.3 mm by 20:00',
      headline: '1.3 mm',
    });
  });

  it('claims no dry weather beyond the end of the forecast', () => {
    expect(readRain({ forecast: createForecast([{}, {}]) }).text).toBe('Forecast: dry until 16:00');
  });
});
