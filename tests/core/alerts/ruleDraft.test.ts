import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALERT_TYPES, alertRuleSchema } from '../../../core/alerts/rule';
import {
  createRuleDraft,
  hasUnsavedInput,
  resolveRuleDraft,
  suggestAlertType,
} from '../../../core/alerts/ruleDraft';
import { getThresholdScale } from '../../../core/alerts/thresholdScale';
import { PRECIP_UNITS, TEMP_UNITS, WIND_UNITS } from '../../../core/units/units';
import {
  createRule,
  createTestFormatter,
  ENGLISH_LOCALE,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  MUNICH,
  OSLO,
} from '../../support/factories';

const PROPERTY_OPTIONS = { seed: 20270411, numRuns: 1000 };

function createDraft(type, thresholdText) {
  return { ...createRuleDraft({ type }), thresholdTexts: { [type]: thresholdText } };
}

function saveThreshold(type, thresholdText, formatter) {
  const { settings } = resolveRuleDraft(createDraft(type, thresholdText), undefined, formatter);
  return settings && createRule(settings);
}

function reopenRule(rule, formatter) {
  return resolveRuleDraft(createRuleDraft(rule), rule, formatter);
}

const formatterArbitrary = fc
  .record({
    locale: fc.constantFrom(ENGLISH_LOCALE, GERMAN_LOCALE),
    units: fc.record({
      tempUnit: fc.constantFrom(...TEMP_UNITS),
      precipUnit: fc.constantFrom(...PRECIP_UNITS),
      windUnit: fc.constantFrom(...WIND_UNITS),
    }),
  })
  .map(createTestFormatter);

/** Any value that the editor offers, in any unit, and the rule that saving it gives. */
const entryArbitrary = fc
  .tuple(fc.constantFrom(...ALERT_TYPES), formatterArbitrary)
  .chain(([type, formatter]) => {
    const { min, max, inputDecimals } = getThresholdScale(type, formatter.units);
    const factor = 10 ** inputDecimals;
    return fc
      .integer({ min: Math.round(min * factor), max: Math.round(max * factor) })
      .map((scaledValue) => {
        const value = scaledValue / factor;
        return { value, formatter, rule: saveThreshold(type, String(value), formatter) };
      });
  });

describe('threshold round trip', () => {
  it.each([
    ['wind', '60', METRIC_UNITS],
    ['frost', '28', IMPERIAL_UNITS],
  ])('reopens a %s threshold of %s as entered', (type, text, units) => {
    const formatter = createTestFormatter({ units });
    expect(reopenRule(saveThreshold(type, text, formatter), formatter).thresholdText).toBe(text);
  });

  it('reopens every valid value as entered', () => {
    const property = fc.property(entryArbitrary, ({ value, rule, formatter }) => {
      const { thresholdText } = reopenRule(rule, formatter);
      expect(Number(thresholdText.replace('−', '-').replace(',', '.'))).toBe(value);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('saves every valid value within the limits that the server checks', () => {
    const property = fc.property(entryArbitrary, ({ rule }) => {
      expect(alertRuleSchema.safeParse(rule).error).toBeUndefined();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the exact threshold of a rule that is saved unchanged in other units', () => {
    const property = fc.property(entryArbitrary, formatterArbitrary, ({ rule }, otherFormatter) => {
      expect(reopenRule(rule, otherFormatter).settings.threshold).toBe(rule.threshold);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives no rule or a valid one for any typed text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123459.,-−+ e°'), maxLength: 5 });
    const property = fc.property(
      fc.constantFrom(...ALERT_TYPES),
      textArbitrary,
      formatterArbitrary,
      (type, text, formatter) => {
        expect(
          alertRuleSchema.nullable().safeParse(saveThreshold(type, text, formatter)).error,
        ).toBeUndefined();
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('resolveRuleDraft', () => {
  it('gives a new rain-soon rule 0.1 mm and 30 min', () => {
    const draft = createRuleDraft({ type: 'rainSoon' });
    expect(resolveRuleDraft(draft, undefined, createTestFormatter()).settings).toEqual({
      type: 'rainSoon',
      threshold: 0.1,
      leadMinutes: 30,
      delivery: 'notification',
    });
  });

  it('uses the default threshold when a saved rule changes its type', () => {
    const draft = createRuleDraft({ type: 'heat' });
    expect(resolveRuleDraft(draft, createRule(), createTestFormatter()).thresholdText).toBe('30');
  });
});

describe('hasUnsavedInput', () => {
  it.each([
    ['an untouched new rule', false, createRuleDraft({ type: 'wind' }), undefined],
    ['a new rule with a typed threshold', true, createDraft('frost', '-4'), undefined],
    [
      'a new rule with another lead time',
      true,
      createRuleDraft({ type: 'rainSoon', leadMinutes: 60 }),
      undefined,
    ],
    ['a saved rule with its threshold retyped', false, createDraft('frost', '-2,0'), createRule()],
    ['a saved rule with an invalid threshold', true, createDraft('frost', '-'), createRule()],
    ['a saved rule with another type', true, createRuleDraft({ type: 'heat' }), createRule()],
  ])('for %s is %s', (_, expected, draft, savedRule) => {
    expect(
      hasUnsavedInput(resolveRuleDraft(draft, savedRule, createTestFormatter()), savedRule),
    ).toBe(expected);
  });
});

describe('suggestAlertType', () => {
  it('suggests rain soon within radar coverage', () => {
    expect(suggestAlertType(MUNICH, [])).toBe('rainSoon');
  });

  it('suggests frost outside radar coverage', () => {
    expect(suggestAlertType(OSLO, [])).toBe('frost');
  });

  it('skips a type that the place already has', () => {
    expect(suggestAlertType(OSLO, [createRule({ type: 'frost' })])).toBe('heat');
  });
});
