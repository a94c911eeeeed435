import { describe, expect, it } from 'vitest';
import { getThresholdOutlook, getThresholdPreview } from '../../../core/alerts/thresholdPreview';
import { createRule, normalizeSpaces } from '../../support/factories';
import { createAlertContext } from './alertContext';

const FROST_RULE = createRule();
const RAIN_RULE = createRule({ type: 'rainSoon', threshold: 0.1, leadMinutes: 15 });

function formatOutlook(rule, contextOptions) {
  const context = createAlertContext(contextOptions);
  const { samples } = getThresholdPreview(rule.type, context);
  return normalizeSpaces(getThresholdOutlook(rule, samples, context).text);
}

function createMildHours(count) {
  return Array(count).fill({ tempC: 8 });
}

describe('getThresholdPreview', () => {
  it.each([
    ['frost', ['Now', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']],
    ['rainSoon', ['Now', '14:45', '15:15', '15:45']],
  ])('labels the axis of %s', (type, expected) => {
    const { sections } = getThresholdPreview(type, createAlertContext());
    expect(sections.map((section) => section.label)).toEqual(expected);
  });
});

describe('getThresholdOutlook', () => {
  it.each([
    [0, 'Reached right now, down to −3 °C.'],
    [9, 'Next reached today at 23:00, down to −3 °C.'],
    [10, 'Next reached tomorrow at 00:00, down to −3 °C.'],
    [39, 'Next reached on Tuesday at 05:00, down to −3 °C.'],
    [170, 'Not reached within 7 days. Lowest: 8 °C.'],
  ])('describes frost in %d hours as %j', (hourCount, expected) => {
    const hours = [...createMildHours(hourCount), { tempC: -3 }];
    expect(formatOutlook(FROST_RULE, { hours })).toBe(expected);
  });

  it('takes the extreme from the next run, not from a later one', () => {
    const hours = [8, -2, -4, 8, -9].map((tempC) => ({ tempC }));
    expect(formatOutlook(FROST_RULE, { hours })).toBe(
      'Next reached today at 15:00, down to −4 °C.',
    );
  });

  it('marks an estimated gust', () => {
    const rule = createRule({ type: 'wind', threshold: 17 });
    expect(formatOutlook(rule, { hours: [{ windMs: 11 }] })).toBe(
      'Reached right now, up to 67 km/h (estimated).',
    );
  });

  it('looks for rain beyond the lead time', () => {
    expect(formatOutlook(RAIN_RULE, { stepsMm: [0, 0, 0, 0, 0, 0, 0.3] })).toBe(
      'Next reached today at 14:45, up to 0.3 mm.',
    );
  });

  it('says that drizzle does not reach the threshold', () => {
    expect(formatOutlook(RAIN_RULE, { stepsMm: [0.05] })).toBe(
      'Not reached in the next two hours.',
    );
  });
});
