import { describe, expect, it } from 'vitest';
import {
  createNowcast,
  createPlace,
  createRule,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  MUNICH,
  MY_LOCATION,
  NEW_YORK,
} from '../../support/factories';
import {
  createHourlyForecast,
  createSnapshot,
  createWidgetPlace,
  MARKUP_NAME,
  readTimeline,
  SHOWER_STEPS_MM,
} from '../../support/widgetSnapshots';

describe('buildWidgetSnapshot', () => {
  it('links a place to its forecast', () => {
    expect(createWidgetPlace().url).toBe(`nieselo://forecast/${MUNICH.id}`);
  });

  it('keeps a name with markup literal', () => {
    expect(createWidgetPlace({ place: createPlace({ name: MARKUP_NAME }) }).name).toBe(MARKUP_NAME);
  });

  it('translates the name of My location', () => {
    expect(createWidgetPlace({ place: MY_LOCATION, locale: GERMAN_LOCALE }).name).toBe(
      'Mein Standort',
    );
  });

  it('translates the labels', () => {
    expect(createSnapshot({ locale: GERMAN_LOCALE }).labels.noPlace).toEqual({
      title: 'Noch kein Ort',
      body: 'Öffne Nieselo und füge einen Ort hinzu.',
    });
  });

  it('carries the locale details that templates need', () => {
    expect(createSnapshot({ locale: GERMAN_LOCALE }).locale).toEqual({
      decimalSeparator: ',',
      uses24HourClock: true,
      weekdays: ['Sonntag', 'Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag'],
    });
  });

  it("gives a rule's template the unit conversion and the time zone", () => {
    const rule = createRule();
    const snapshot = createSnapshot({ place: NEW_YORK, rules: [rule], units: IMPERIAL_UNITS });
    expect(snapshot.alertTemplates[rule.id]).toMatchObject({
      timeZone: 'America/New_York',
      unit: { scale: 1.8, offset: 32, decimals: 0, marksTraceAmounts: false },
    });
  });

  it('survives a JSON round trip', () => {
    const snapshot = createSnapshot({
      rules: [createRule()],
      nowcast: createNowcast(SHOWER_STEPS_MM),
    });
    expect(JSON.parse(JSON.stringify(snapshot))).toStrictEqual(snapshot);
  });
});

describe('data written on Thursday at 22:00 and shown on Friday at 07:00', () => {
  const now = Date.parse('2027-04-15T22:00+02:00');
  const shownAt = '2027-04-16T07:00+02:00';
  const place = createWidgetPlace({
    now,
    forecast: createHourlyForecast({ 0: { tempC: 21 }, 9: { tempC: 4 }, 16: { tempC: 15 } }, now),
    nowcast: createNowcast(Array(25).fill(1), now),
  });

  it('shows the values of Friday 07:00', () => {
    expect(readTimeline(place.conditions, shownAt)).toMatchObject({
      temperature: '4°',
      high: '15°',
      low: '4°',
    });
  });

  it('makes no radar claim', () => {
    expect(readTimeline(place.rain, shownAt)).toMatchObject({
      text: 'Forecast: dry for the next 24 h',
      countdown: null,
      bars: [],
      ageText: 'Updated Thu 22:00',
    });
  });
});
