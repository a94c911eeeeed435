import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../../core/time/duration';
import {
  createNowcast,
  createPlace,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  NOW,
} from '../../support/factories';
import {
  createHourlyForecast,
  createWidgetPlace,
  readTimeline,
} from '../../support/widgetSnapshots';

function readConditions(options, time) {
  return readTimeline(createWidgetPlace(options).conditions, time);
}

describe('the conditions timeline', () => {
  const forecast = createHourlyForecast({
    0: { tempC: 17.6, windMs: 4.7, symbol: 'partlycloudy_day' },
    15: { tempC: -3 },
  });

  it('describes the current hour and its day', () => {
    expect(readConditions({ forecast })).toEqual({
      temperature: '18°',
      symbol: 'partlycloudy_day',
      condition: 'Partly cloudy',
      high: '18°',
      low: '10°',
      wind: 'Wind SW 17 km/h',
    });
  });

  it('changes the high and low at midnight', () => {
    expect(readConditions({ forecast }, '2027-04-12T00:00+02:00')).toMatchObject({
      high: '10°',
      low: '−3°',
    });
  });

  it('changes the day within a forecast hour in a zone with a half-hour offset', () => {
    const place = createPlace({ timeZone: 'Asia/Kolkata' });
    expect(readConditions({ forecast, place }, '2027-04-12T00:00+05:30').low).toBe('−3°');
  });

  it('shows rain from the step at which the radar does', () => {
    const nowcast = createNowcast([0, 0, 0.5]);
    expect(readConditions({ forecast, nowcast }, '2027-04-11T14:25+02:00')).toMatchObject({
      symbol: 'rain',
      condition: 'Rain',
    });
  });

  it('follows the radar for as long as the rain text does', () => {
    const nowcast = createNowcast(Array(25).fill(0.5));
    expect(readConditions({ forecast, nowcast }, '2027-04-11T15:14+02:00').symbol).toBe('rain');
  });

  it("returns to the forecast's symbol when the radar run expires", () => {
    const nowcast = createNowcast(Array(25).fill(0.5));
    expect(readConditions({ forecast, nowcast }, '2027-04-11T15:15+02:00').symbol).toBe('cloudy');
  });

  it('converts to Fahrenheit', () => {
    expect(readConditions({ units: IMPERIAL_UNITS }).temperature).toBe('50°');
  });

  it.each([
    ['ms', 'Wind SW 5 m/s'],
    ['kmh', 'Wind SW 17 km/h'],
    ['kn', 'Wind SW 9 kn'],
    ['mph', 'Wind SW 11 mph'],
  ])('gives the wind in %s', (windUnit, expected) => {
    expect(readConditions({ forecast, units: { ...METRIC_UNITS, windUnit } }).wind).toBe(expected);
  });

  it('names the condition in German', () => {
    expect(readConditions({ forecast, locale: GERMAN_LOCALE }).condition).toBe('Wolkig');
  });

  it('has no data after 48 h', () => {
    expect(readConditions({ forecast }, NOW + 48 * HOUR_MS)).toBeNull();
  });

  it('has no data without a forecast', () => {
    expect(readConditions({ forecast: null })).toBeNull();
  });
});
