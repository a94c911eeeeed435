import { describe, expect, it } from 'vitest';
import { formatAlertNotification, formatAlertTexts } from '../../../core/alerts/notificationText';
import {
  createPlace,
  createPush,
  createTestFormatter,
  GERMAN_LOCALE,
  METRIC_UNITS,
  MUNICH,
  MY_LOCATION,
  NEW_YORK,
  normalizeSpaces,
  US_LOCALE,
} from '../../support/factories';
import { MARKUP_NAME } from '../../support/widgetSnapshots';

const FROST = { type: 'frost', value: -3 };
const HEAT = { type: 'heat', value: 32.4 };
const WIND = { type: 'wind', value: 18.3 };
const HEAVY_RAIN = { type: 'heavyRain', value: 12.5 };
const RAIN = {
  type: 'rainSoon',
  value: 0.6,
  triggeredFor: '2027-04-11T12:35:00.000Z',
  rain: { totalMm: 2.4, stepsMm: [] },
};

function formatLines(pushOverrides, { place = MUNICH, ...formatterOptions } = {}) {
  const { title, body } = formatAlertNotification(
    createPush(pushOverrides),
    place,
    createTestFormatter(formatterOptions),
  );
  return [title, normalizeSpaces(body)];
}

describe('formatAlertNotification', () => {
  it.each([
    ['Frost at Allotment', 'Down to −3 °C, from Monday 05:00', FROST],
    ['Heat at Allotment', 'Up to 32 °C, from Monday 05:00', HEAT],
    ['Wind at Allotment', 'Gusts up to 66 km/h, from Monday 05:00', WIND],
    ['Heavy rain at Allotment', 'Up to 12.5 mm/h, from Monday 05:00', HEAVY_RAIN],
    ['Rain at Allotment', 'From 14:35, about 2.4 mm in the next hour', RAIN],
  ])('writes "%s" / "%s"', (title, body, push) => {
    expect(formatLines(push, { place: createPlace({ name: 'Allotment' }) })).toEqual([title, body]);
  });

  it.each([
    ['Garten: Frost', 'Bis −3 °C, ab Montag 05:00', FROST],
    ['Garten: Hitze', 'Bis 32 °C, ab Montag 05:00', HEAT],
    ['Garten: Wind', 'Böen bis 66 km/h, ab Montag 05:00', WIND],
    ['Garten: Starkregen', 'Bis 12,5 mm/h, ab Montag 05:00', HEAVY_RAIN],
    ['Garten: Regen', 'Ab 14:35, etwa 2,4 mm in der folgenden Stunde', RAIN],
  ])('writes "%s" / "%s" in German', (title, body, push) => {
    expect(
      formatLines(push, { place: createPlace({ name: 'Garten' }), locale: GERMAN_LOCALE }),
    ).toEqual([title, body]);
  });

  it.each([
    ['27 °F', { tempUnit: 'F' }, FROST],
    ['18 m/s', { windUnit: 'ms' }, WIND],
    ['36 kn', { windUnit: 'kn' }, WIND],
    ['41 mph', { windUnit: 'mph' }, WIND],
    ['0.49 in/h', { precipUnit: 'in' }, HEAVY_RAIN],
    ['<0.01 in', { precipUnit: 'in' }, { ...RAIN, rain: { totalMm: 0.1, stepsMm: [] } }],
  ])('converts the value to %s', (expected, units, push) => {
    const [, body] = formatLines(push, { units: { ...METRIC_UNITS, ...units } });
    expect(body).toContain(` ${expected}`);
  });

  it('writes −0.4 °C without a sign', () => {
    const [, body] = formatLines({ ...FROST, value: -0.4 });
    expect(body).toBe('Down to 0 °C, from Monday 05:00');
  });

  it('marks an estimated gust', () => {
    const [, body] = formatLines({ ...WIND, isEstimated: true });
    expect(body).toBe('Gusts up to 66 km/h (estimated), from Monday 05:00');
  });

  it('gives the time in the zone of the place', () => {
    const [, body] = formatLines({ triggeredFor: '2027-01-10T03:00:00.000Z' }, { place: NEW_YORK });
    expect(body).toBe('Down to −3 °C, from Saturday 22:00');
  });

  it('follows the 12-hour setting', () => {
    const [, body] = formatLines(
      { triggeredFor: '2027-04-11T16:00:00.000Z' },
      { locale: US_LOCALE },
    );
    expect(body).toBe('Down to −3 °C, from Sunday 6:00 PM');
  });

  it('names My location', () => {
    const [title] = formatLines(FROST, { place: MY_LOCATION });
    expect(title).toBe('Frost at My location');
  });

  it.each([MARKUP_NAME, '{time} {value}', '$t(common.back) $&'])(
    'keeps the name %s literal',
    (name) => {
      const [title] = formatLines(FROST, { place: createPlace({ name }) });
      expect(title).toBe(`Frost at ${name}`);
    },
  );
});

describe('formatAlertTexts', () => {
  it('writes the two lines of a live activity', () => {
    expect(formatAlertTexts(createPush(RAIN), MUNICH, createTestFormatter())).toMatchObject({
      headline: 'Rain from 14:35',
      detail: 'About 2.4\u00a0mm in the next hour',
    });
  });
});
