import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { advanceFiringState } from '../../../core/alerts/firingState';
import { HOUR_MS } from '../../../core/time/duration';
import { createHourlySamples, FROST_RULE, NO_DATA, simulateFiring } from './firingSimulation';

const RUN_OPTIONS = { seed: 1, numRuns: 300 };
const HOUR_COUNT = 120;

/** One character per hour: "F" for frost, "." for mild. */
const patternArbitrary = fc
  .array(fc.tuple(fc.nat(20), fc.nat(12)), { maxLength: 10 })
  .map((periods) =>
    periods
      .map(([mildHours, frostHours]) => '.'.repeat(mildHours) + 'F'.repeat(frostHours))
      .join('')
      .slice(0, HOUR_COUNT)
      .padEnd(HOUR_COUNT, '.'),
  );

function toSamples(pattern) {
  return createHourlySamples([...pattern].map((character) => (character === 'F' ? -3 : 5)));
}

const ruleArbitrary = fc.constantFrom(FROST_RULE, { ...FROST_RULE, delivery: 'liveActivity' });

/** Every few hours the data is replaced by an unrelated forecast or goes missing. */
const unstableDataArbitrary = fc
  .tuple(
    fc.array(fc.option(patternArbitrary), { minLength: 1, maxLength: 20 }),
    fc.integer({ min: 1, max: 12 }),
  )
  .map(([patterns, revisionHours]) => {
    const revisions = patterns.map((pattern) => (pattern ? toSamples(pattern) : NO_DATA));
    return (hour) => revisions[Math.floor(hour / revisionHours) % revisions.length];
  });

describe('firing state properties', () => {
  it('fires exactly once per event of a stable forecast', () => {
    const property = fc.property(ruleArbitrary, patternArbitrary, (rule, pattern) => {
      const samples = toSamples(pattern);
      const events = pattern.split(/\.{6,}/).filter((part) => part.includes('F'));

      const { firingHours } = simulateFiring({ rule, getSamples: () => samples });

      expect(firingHours).toHaveLength(events.length);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('never fires more often because of outages', () => {
    const property = fc.property(patternArbitrary, patternArbitrary, (pattern, outagePattern) => {
      const samples = toSamples(pattern);
      const uninterrupted = simulateFiring({ getSamples: () => samples });

      const { firingHours } = simulateFiring({
        getSamples: (hour) => (outagePattern[hour] === 'F' ? NO_DATA : samples),
      });

      expect(firingHours.length).toBeLessThanOrEqual(uninterrupted.firingHours.length);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('never fires twice within 6 h', () => {
    const property = fc.property(ruleArbitrary, unstableDataArbitrary, (rule, getSamples) => {
      const { firingHours } = simulateFiring({ rule, getSamples });

      const intervals = firingHours.slice(1).map((hour, index) => hour - firingHours[index]);
      expect(Math.min(...intervals)).toBeGreaterThanOrEqual(6);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('fires only when the next 24 hours have frost', () => {
    const property = fc.property(ruleArbitrary, unstableDataArbitrary, (rule, getSamples) => {
      for (const hour of simulateFiring({ rule, getSamples }).firingHours) {
        const windowSamples = getSamples(hour).slice(hour, hour + 24);
        expect(windowSamples.map((sample) => sample.value)).toContain(-3);
      }
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('changes nothing when an evaluation is repeated', () => {
    const property = fc.property(unstableDataArbitrary, fc.nat(100), (getSamples, lastHour) => {
      const { state } = simulateFiring({ getSamples, lastHour });

      const repeated = advanceFiringState(
        FROST_RULE,
        state,
        getSamples(lastHour),
        lastHour * HOUR_MS,
      );

      expect(repeated).toEqual({ state, hasFired: false });
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
