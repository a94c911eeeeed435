import { z } from 'zod';
import { MINUTE_MS } from '../time/duration';
import { ALERT_TYPES } from './rule';

/** A countdown ends this long after the time that it counts to. */
export const COUNTDOWN_GRACE_MS = 15 * MINUTE_MS;

/** The payload of a push. It has no text: the phone adds the place's name, units and language. */
export const alertPushSchema = z.object({
  /** "notify" is a notification; the others control a live activity or an Android countdown. */
  action: z.enum(['notify', 'start', 'update', 'end']),
  eventId: z.uuid(),
  ruleId: z.uuid(),
  placeId: z.uuid(),
  type: z.enum(ALERT_TYPES),
  /** Start of the first matching hour or step. */
  triggeredFor: z.iso.datetime(),
  /** End of the event or countdown. A push that arrives later is dropped. */
  expiresAt: z.iso.datetime(),
  /** Orders the pushes of one event, because the platforms do not. */
  sentAt: z.iso.datetime(),
  /** The extreme in the rule's window, in the SI unit of its threshold. */
  value: z.number(),
  isEstimated: z.boolean(),
  /** Present for rainSoon. */
  rain: z
    .object({
      /** Total of the hour from `triggeredFor`. */
      totalMm: z.number().min(0),
      /** The nowcast from the step that was current when the push was created. */
      stepsMm: z.array(z.number().min(0)).max(25),
    })
    .optional(),
});

export type AlertPush = z.infer<typeof alertPushSchema>;
