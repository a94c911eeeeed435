import { getCurrentStepTime, RADAR_STEP_MS } from '../radar/nowcast';
import { sumFirstHour } from '../radar/rainOutlook';
import { toIsoString, type Timestamp } from '../time/duration';
import { COUNTDOWN_GRACE_MS, type AlertPush } from './alertPush';
import type { FiringState } from './firingState';
import type { AlertRule } from './rule';

/** An event is resolved when its rule has re-armed. */
export const ALERT_EVENT_STATES = ['pending', 'sent', 'resolved'] as const;

export type PushAction = AlertPush['action'];

/** Consecutive radar steps. */
export interface RainProfile {
  firstStepTime: Timestamp;
  stepsMm: number[];
}

export interface AlertEvent extends FiringState {
  id: string;
  state: (typeof ALERT_EVENT_STATES)[number];
  /** The time that the phone counts down to; null while it shows no countdown. */
  countdownTo: Timestamp | null;
  /** Null for forecast rules. */
  rainProfile: RainProfile | null;
  rule: Pick<AlertRule, 'id' | 'placeId' | 'type' | 'delivery' | 'paused'>;
}

/** A countdown follows the data until it reaches its time, which is fixed from then on. */
function getStartTime({ countdownTo, triggeredFor }: AlertEvent, now: Timestamp): Timestamp {
  return countdownTo !== null && countdownTo <= now ? countdownTo : triggeredFor;
}

/**
 * The push that brings the phone up to date with `event`, or null. It is decided at delivery, so
 * a delayed countdown becomes a notification, and an event that has ended is dropped.
 */
export function getPushAction(
  event: AlertEvent,
  canStartCountdown: boolean,
  now: Timestamp,
): PushAction | null {
  const isCurrent = event.state !== 'resolved' && !event.rule.paused && now < event.endsAt;
  const startTime = getStartTime(event, now);
  if (event.countdownTo !== null) {
    if (!isCurrent || now >= startTime + COUNTDOWN_GRACE_MS) return 'end';
    return startTime === event.countdownTo ? null : 'update';
  }
  if (!isCurrent || !event.isInWindow || event.state === 'sent') return null;
  const isCountdown = event.rule.delivery === 'liveActivity' && canStartCountdown;
  return isCountdown && now < startTime ? 'start' : 'notify';
}

function getExpiry(event: AlertEvent, action: PushAction, now: Timestamp): Timestamp {
  if (action === 'notify') return event.endsAt;
  // An "end" is sent when the countdown has expired, and still has to arrive.
  if (action === 'end') return now + COUNTDOWN_GRACE_MS;
  return getStartTime(event, now) + COUNTDOWN_GRACE_MS;
}

function describeRain(
  { firstStepTime, stepsMm }: RainProfile,
  startTime: Timestamp,
  now: Timestamp,
): AlertPush['rain'] {
  const steps = stepsMm.map((precipMm, index) => ({
    time: firstStepTime + index * RADAR_STEP_MS,
    precipMm,
  }));
  const upcomingSteps = steps.filter((step) => step.time >= getCurrentStepTime(now));
  return {
    totalMm: sumFirstHour(steps.filter((step) => step.time >= startTime)),
    stepsMm: upcomingSteps.map((step) => step.precipMm),
  };
}

export function createAlertPush(event: AlertEvent, action: PushAction, now: Timestamp): AlertPush {
  const startTime = getStartTime(event, now);
  return {
    action,
    eventId: event.id,
    ruleId: event.rule.id,
    placeId: event.rule.placeId,
    type: event.rule.type,
    triggeredFor: toIsoString(startTime),
    expiresAt: toIsoString(getExpiry(event, action, now)),
    sentAt: toIsoString(now),
    value: event.value,
    isEstimated: event.isEstimated,
    ...(event.rainProfile && { rain: describeRain(event.rainProfile, startTime, now) }),
  };
}
