import { describe, expect, it } from 'vitest';
import { createPlace, NEW_YORK, US_LOCALE } from '../../support/factories';
import { createEntries, createTestMeteogram, getTexts } from '../../support/meteogram';

const WEEK_ENTRIES = createEntries(88, (index) => ({ durationHours: index < 60 ? 1 : 6 }));

function createTimeAxis(options) {
  return createTestMeteogram(WEEK_ENTRIES, options).timeAxis;
}

describe('the time scale of 60 hourly periods followed by 6-hourly ones', () => {
  const { toX } = createTestMeteogram(WEEK_ENTRIES, { range: '7d' }).context;

  it('ends at +168 h', () => {
    expect(toX(Date.parse('2027-04-18T12:00Z'))).toBe(336);
  });

  it('has +84 h at half the width', () => {
    expect(toX(Date.parse('2027-04-15T00:00Z'))).toBe(168);
  });
});

describe('days', () => {
  it('are labelled with their dates where there is room', () => {
    expect(getTexts(createTimeAxis().dayLabels)).toEqual(['Today', 'Mon 12', 'Tue 13']);
  });

  it('are labelled with weekdays across a week, without a sliver of today', () => {
    expect(getTexts(createTimeAxis({ range: '7d' }).dayLabels).join(' ')).toBe(
      'Mon Tue Wed Thu Fri Sat Sun',
    );
  });

  it('are all labelled on a small phone with large text', () => {
    expect(createTimeAxis({ range: '7d', width: 264, fontScale: 2 }).dayLabels).toHaveLength(7);
  });

  it('begin at midnight in the zone of the place', () => {
    expect(
      createTimeAxis({ place: NEW_YORK, now: Date.parse('2027-01-10T03:00Z'), range: '12h' })
        .midnightXs,
    ).toEqual([56]);
  });

  it.each([
    [25, '2027-10-30T21:00Z', 175],
    [23, '2027-03-27T22:00Z', 161],
  ])('are wider or narrower when they last %d hours', (_, nowIso, expectedWidth) => {
    const [startX, endX] = createTimeAxis({ now: Date.parse(nowIso) }).midnightXs;

    expect(endX - startX).toBeCloseTo(expectedWidth);
  });
});

describe('hour labels', () => {
  function getFirstHourLabels(options) {
    return getTexts(createTimeAxis(options).hourLabels).slice(0, 3);
  }

  it('mark every sixth hour of two days', () => {
    expect(getFirstHourLabels()).toEqual(['18', '00', '06']);
  });

  it('follow a 12-hour clock', () => {
    expect(getFirstHourLabels({ locale: US_LOCALE })).toEqual(['6 PM', '12 AM', '6 AM']);
  });

  it('repeat an hour when daylight saving time ends', () => {
    expect(getFirstHourLabels({ range: '12h', now: Date.parse('2027-10-30T23:00Z') })).toEqual([
      '02',
      '02',
      '03',
    ]);
  });

  it('skip an hour when daylight saving time begins', () => {
    expect(getFirstHourLabels({ range: '12h', now: Date.parse('2027-03-27T23:00Z') })).toEqual([
      '01',
      '03',
      '04',
    ]);
  });

  it('lie on the full hours of a zone with a half-hour offset', () => {
    const place = createPlace({ timeZone: 'Asia/Kolkata' });

    expect(createTimeAxis({ place, range: '12h' }).hourLabels[0]).toMatchObject({
      text: '18',
      x: 14,
    });
  });
});
