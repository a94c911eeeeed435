import { describe, expect, it } from 'vitest';
import { advanceFiringState, resetsFiringState } from '../../../core/alerts/firingState';
import { getRuleSamples } from '../../../core/alerts/samples';
import { HOUR_MS } from '../../../core/time/duration';
import { createNowcast, createRule } from '../../support/factories';
import { createFrostSamples, FROST_RULE, NO_DATA, simulateFiring } from './firingSimulation';

/** `revisions` maps the hour from which a set of samples applies to these samples. */
function simulateRevisions(revisions, options = {}) {
  const getSamples = (hour) =>
    Object.entries(revisions).findLast(([firstHour]) => Number(firstHour) <= hour)[1];
  return simulateFiring({ firstHour: Number(Object.keys(revisions)[0]), getSamples, ...options });
}

function getFiringHours(revisions, options = {}) {
  return simulateRevisions(revisions, options).firingHours;
}

describe('events', () => {
  it('fires when the event enters the 24-hour window', () => {
    expect(getFiringHours({ 0: createFrostSamples([28, 31]) })).toEqual([5]);
  });

  it('fires for the second of two frost nights at 13:00', () => {
    expect(getFiringHours({ 0: createFrostSamples([2, 7], [26, 31]) })).toEqual([0, 13]);
  });

  it('fires once in three days of unbroken frost', () => {
    expect(getFiringHours({ 0: createFrostSamples([2, 74]) })).toEqual([0]);
  });

  it('treats a gap of 5 h as part of the event', () => {
    expect(getFiringHours({ 0: createFrostSamples([2, 7], [12, 20]) })).toEqual([0]);
  });

  it('treats a gap of 6 h as the end of the event', () => {
    expect(getFiringHours({ 0: createFrostSamples([2, 7], [13, 20]) })).toEqual([0, 13]);
  });

  it('fires for an event that is already under way', () => {
    expect(getFiringHours({ 4: createFrostSamples([2, 7]) })).toEqual([4]);
  });

  it('does not fire for an event that has ended', () => {
    expect(getFiringHours({ 9: createFrostSamples([3, 6]) })).toEqual([]);
  });

  it('fires a live activity 6 h before the trigger hour', () => {
    const rule = { ...FROST_RULE, delivery: 'liveActivity' };

    expect(getFiringHours({ 0: createFrostSamples([20, 23]) }, { rule })).toEqual([14]);
  });

  it.each([
    ['13:25', false],
    ['13:30', true],
  ])('for rain at 14:00 with a lead of 30 min, has fired at %s: %s', (time, hasFired) => {
    const rule = createRule({ type: 'rainSoon', threshold: 0.1, leadMinutes: 30 });
    const nowcast = createNowcast([0, 0, 0, 0, 0, 0, 0, 0.5], Date.parse('2027-01-11T13:25Z'));
    const now = Date.parse(`2027-01-11T${time}Z`);
    const samples = getRuleSamples('rainSoon', { forecast: null, nowcast }, now);

    expect(advanceFiringState(rule, null, samples, now).hasFired).toBe(hasFired);
  });
});

describe('revised forecasts', () => {
  const colderAndLater = { 0: createFrostSamples([4, 5, -3]), 1: createFrostSamples([5, 6, -4]) };

  it('does not fire again when −3 °C at 04:00 becomes −4 °C at 05:00', () => {
    expect(getFiringHours(colderAndLater)).toEqual([0]);
  });

  it('follows the revised times and value', () => {
    const { state } = simulateRevisions(colderAndLater, { lastHour: 1 });

    expect(state).toMatchObject({ triggeredFor: 5 * HOUR_MS, endsAt: 6 * HOUR_MS, value: -4 });
  });

  it('does not fire again when the event lasts longer than forecast', () => {
    const revisions = { 0: createFrostSamples([2, 7]), 6: createFrostSamples([2, 40]) };

    expect(getFiringHours(revisions)).toEqual([0]);
  });

  it('does not fire again when the event comes much earlier', () => {
    const revisions = { 0: createFrostSamples([20, 23]), 1: createFrostSamples([9, 12]) };

    expect(getFiringHours(revisions)).toEqual([0]);
  });

  it('does not repeat the announced event when another appears before it', () => {
    const revisions = { 0: createFrostSamples([20, 23]), 1: createFrostSamples([2, 4], [20, 23]) };

    expect(getFiringHours(revisions)).toEqual([0]);
  });

  it('fires for the second night when a long frost splits in two', () => {
    const revisions = { 0: createFrostSamples([2, 31]), 1: createFrostSamples([2, 7], [26, 31]) };

    expect(getFiringHours(revisions)).toEqual([0, 13]);
  });

  it('re-arms 6 h after the event disappears', () => {
    const revisions = { 0: createFrostSamples([10, 12]), 1: createFrostSamples([22, 24]) };

    expect(getFiringHours(revisions)).toEqual([0, 7]);
  });

  it('does not fire again for an event that returns within 6 h', () => {
    const frost = createFrostSamples([20, 23]);

    expect(getFiringHours({ 0: frost, 1: createFrostSamples(), 6: frost })).toEqual([0]);
  });

  it('fires again for an event that returns after 6 h', () => {
    const frost = createFrostSamples([20, 23]);

    expect(getFiringHours({ 0: frost, 1: createFrostSamples(), 7: frost })).toEqual([0, 7]);
  });

  it('fires for the last night when the rest of a long frost disappears', () => {
    const revisions = { 0: createFrostSamples([2, 79]), 1: createFrostSamples([74, 79]) };

    expect(getFiringHours(revisions)).toEqual([0, 51]);
  });
});

describe('unknown data', () => {
  it('does not fire', () => {
    expect(getFiringHours({ 0: NO_DATA })).toEqual([]);
  });

  it('does not re-arm', () => {
    const { state } = simulateRevisions({ 0: createFrostSamples([2, 7]), 1: NO_DATA });

    expect(state).toMatchObject({ endsAt: 7 * HOUR_MS, isDataMissing: true });
  });

  it('does not fire again after a 7-hour outage during the event', () => {
    const frost = createFrostSamples([2, 14]);

    expect(getFiringHours({ 0: frost, 3: NO_DATA, 10: frost })).toEqual([0]);
  });

  it('continues the event with a run that is under way when data returns', () => {
    const revisions = {
      0: createFrostSamples([2, 4]),
      3: NO_DATA,
      20: createFrostSamples([20, 30]),
    };

    expect(getFiringHours(revisions)).toEqual([0]);
  });

  it('fires for a run that is still ahead when data returns', () => {
    const revisions = {
      0: createFrostSamples([2, 4]),
      3: NO_DATA,
      20: createFrostSamples([26, 30]),
    };

    expect(getFiringHours(revisions)).toEqual([0, 20]);
  });
});

describe('resetsFiringState', () => {
  it.each([
    [{ type: 'heavyRain' }, true],
    [{ threshold: -3 }, true],
    [{ leadMinutes: 45 }, false],
    [{ delivery: 'liveActivity' }, false],
    [{ paused: true }, false],
  ])('for the edit %o is %s', (edit, expected) => {
    expect(resetsFiringState(FROST_RULE, { ...FROST_RULE, ...edit })).toBe(expected);
  });
});
