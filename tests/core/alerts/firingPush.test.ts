import { describe, expect, it } from 'vitest';
import { createAlertPush, getPushAction } from '../../../core/alerts/firingPush';
import { createRule, createUuid } from '../../support/factories';

function parseTime(clockTime) {
  return Date.parse(`2027-04-11T${clockTime}Z`);
}

/** Undelivered rain from 14:00 to 15:00, for a live activity. */
function createEvent({ rule = {}, ...overrides } = {}) {
  return {
    id: createUuid(201),
    state: 'pending',
    triggeredFor: parseTime('14:00'),
    endsAt: parseTime('15:00'),
    value: 0.5,
    isEstimated: false,
    isInWindow: true,
    isDataMissing: false,
    countdownTo: null,
    rainProfile: null,
    rule: createRule({ type: 'rainSoon', delivery: 'liveActivity', ...rule }),
    ...overrides,
  };
}

function createCountdownEvent(overrides = {}) {
  return createEvent({ state: 'sent', countdownTo: parseTime('14:00'), ...overrides });
}

function getActionAt(clockTime, event) {
  return getPushAction(event, true, parseTime(clockTime));
}

describe('getPushAction for an undelivered event', () => {
  it('notifies for a notification rule', () => {
    expect(getActionAt('13:30', createEvent({ rule: { delivery: 'notification' } }))).toBe(
      'notify',
    );
  });

  it('starts a countdown for a live activity rule', () => {
    expect(getActionAt('13:30', createEvent())).toBe('start');
  });

  it('notifies instead when live activities are off', () => {
    expect(getPushAction(createEvent(), false, parseTime('13:30'))).toBe('notify');
  });

  it('notifies instead when the event is under way', () => {
    expect(getActionAt('14:00', createEvent())).toBe('notify');
  });

  it('drops an event that has ended', () => {
    expect(getActionAt('15:00', createEvent())).toBeNull();
  });

  it.each([
    ['the event has left the window', { isInWindow: false }],
    ['the rule is paused', { rule: { paused: true } }],
    ['the rule was reset', { state: 'resolved' }],
  ])('sends nothing when %s', (_, overrides) => {
    expect(getActionAt('13:30', createEvent(overrides))).toBeNull();
  });
});

describe('getPushAction for a delivered event', () => {
  it('sends nothing without a countdown', () => {
    expect(getActionAt('13:35', createEvent({ state: 'sent' }))).toBeNull();
  });

  it('sends nothing while the countdown is correct', () => {
    expect(getActionAt('13:35', createCountdownEvent())).toBeNull();
  });

  it('updates the countdown when the time moves', () => {
    const event = createCountdownEvent({ triggeredFor: parseTime('14:10') });

    expect(getActionAt('13:35', event)).toBe('update');
  });

  it('keeps the start fixed once it is reached', () => {
    const event = createCountdownEvent({ triggeredFor: parseTime('14:10') });

    expect(getActionAt('14:14', event)).toBeNull();
  });

  it('ends the countdown 15 min after the start', () => {
    expect(getActionAt('14:15', createCountdownEvent())).toBe('end');
  });

  it.each([
    ['the nowcast clears', { endsAt: parseTime('13:35') }],
    ['the rule is paused', { rule: { paused: true } }],
    ['the rule was reset', { state: 'resolved' }],
  ])('ends the countdown when %s', (_, overrides) => {
    expect(getActionAt('13:35', createCountdownEvent(overrides))).toBe('end');
  });
});

describe('createAlertPush', () => {
  it('carries ids, type, times and the value, and no text', () => {
    expect(createAlertPush(createEvent(), 'notify', parseTime('13:30'))).toEqual({
      action: 'notify',
      eventId: createUuid(201),
      ruleId: createUuid(101),
      placeId: createUuid(1),
      type: 'rainSoon',
      triggeredFor: '2027-04-11T14:00:00.000Z',
      expiresAt: '2027-04-11T15:00:00.000Z',
      sentAt: '2027-04-11T13:30:00.000Z',
      value: 0.5,
      isEstimated: false,
    });
  });

  it('lets a start expire with its countdown', () => {
    const push = createAlertPush(createEvent(), 'start', parseTime('13:30'));

    expect(push.expiresAt).toBe('2027-04-11T14:15:00.000Z');
  });

  it('keeps an end valid after its countdown has expired', () => {
    const push = createAlertPush(createCountdownEvent(), 'end', parseTime('14:15'));

    expect(push.expiresAt).toBe('2027-04-11T14:30:00.000Z');
  });

  it('starts the rain steps at the time of sending and the total at the trigger', () => {
    const rainProfile = { firstStepTime: parseTime('13:50'), stepsMm: [0.01, 0.02, 0.5, 0.25] };

    const push = createAlertPush(createEvent({ rainProfile }), 'start', parseTime('13:56'));

    expect(push.rain).toEqual({ totalMm: 0.75, stepsMm: [0.02, 0.5, 0.25] });
  });
});
