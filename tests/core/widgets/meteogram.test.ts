import { describe, expect, it } from 'vitest';
import { createForecast, createPlace, NEW_YORK, US_LOCALE } from '../../support/factories';
import {
  createHourlyForecast,
  createWidgetPlace,
  readTimeline,
} from '../../support/widgetSnapshots';

function createMeteogram(options) {
  return createWidgetPlace(options).meteogram;
}

describe('the viewport', () => {
  const forecast = createHourlyForecast({
    1: { tempC: 19 },
    15: { tempC: -12 },
    30: { tempC: 15 },
  });

  it('spans 24 h and labels its extremes', () => {
    expect(readTimeline(createMeteogram({ forecast }).viewports)).toEqual({
      minX: 0,
      maxX: 24,
      minY: -12,
      maxY: 19,
      high: { x: 1, text: '19°' },
      low: { x: 15, text: '−12°' },
    });
  });

  it('advances with the hour', () => {
    expect(
      readTimeline(createMeteogram({ forecast }).viewports, '2027-04-12T07:30+02:00'),
    ).toMatchObject({
      minX: 17,
      maxX: 41,
      high: { x: 30, text: '15°' },
    });
  });

  it('has a vertical range and one label at a constant 5 °C', () => {
    const { viewports } = createMeteogram({
      forecast: createForecast(Array(30).fill({ tempC: 5 })),
    });
    expect(readTimeline(viewports)).toMatchObject({ minY: 2, maxY: 8, low: null });
  });

  it('has no data when the forecast ends within 24 h', () => {
    const { viewports } = createMeteogram({ forecast: createForecast(Array(24).fill({})) });
    expect(readTimeline(viewports)).toBeNull();
  });

  it('has no data without a forecast', () => {
    expect(readTimeline(createMeteogram({ forecast: null }).viewports)).toBeNull();
  });
});

describe('the series', () => {
  it('interpolates the temperature within a 6-hour period', () => {
    const forecast = createForecast([{ tempC: 0, durationHours: 6 }, { tempC: 12 }]);
    expect(createMeteogram({ forecast }).curve).toEqual([0, 2, 4, 6, 8, 10, 12]);
  });

  it('gives 1 mm in 1 h and 6 mm in 6 h the same height', () => {
    const forecast = createForecast([
      { precipMm: 1 },
      { precipMm: 6, durationHours: 6 },
      { precipMm: 4 },
    ]);
    expect(createMeteogram({ forecast }).bars).toEqual([...Array(7).fill(0.25), 1]);
  });

  it('shades the night from sunset to sunrise', () => {
    const [night] = createMeteogram().nights;
    expect(night).toEqual({ startX: expect.closeTo(5.94, 1), endX: expect.closeTo(16.53, 1) });
  });
});

describe('the time axis', () => {
  it('labels every sixth hour', () => {
    expect(createMeteogram().ticks.slice(0, 2)).toEqual([
      { x: 4, text: '18' },
      { x: 10, text: '00' },
    ]);
  });

  it('puts midnight in New York 2 h after 2027-01-10T03:00Z', () => {
    const { ticks } = createMeteogram({ place: NEW_YORK, now: Date.parse('2027-01-10T03:00Z') });
    expect(ticks[0]).toEqual({ x: 2, text: '00' });
  });

  it('puts 7 h between midnight and 06:00 when the clocks go back', () => {
    const { ticks } = createMeteogram({ now: Date.parse('2027-10-30T23:00+02:00') });
    expect(ticks.slice(0, 2)).toEqual([
      { x: 1, text: '00' },
      { x: 8, text: '06' },
    ]);
  });

  it('shifts the labels in a zone with a half-hour offset', () => {
    const { ticks } = createMeteogram({ place: createPlace({ timeZone: 'Asia/Kolkata' }) });
    expect(ticks[0]).toEqual({ x: 0.5, text: '18' });
  });

  it('follows the 12-hour setting', () => {
    expect(createMeteogram({ locale: US_LOCALE }).ticks[0].text).toBe('6\u00a0PM');
  });
});
