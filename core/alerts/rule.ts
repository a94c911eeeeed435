import { z } from 'zod';

export const ALERT_TYPES = ['rainSoon', 'frost', 'heat', 'wind', 'heavyRain'] as const;
export const DELIVERIES = ['notification', 'liveActivity'] as const;

export type AlertType = (typeof ALERT_TYPES)[number];
export type Delivery = (typeof DELIVERIES)[number];

export const MAX_RULES_PER_PLACE = 10;

export interface Limits {
  min: number;
  max: number;
  default: number;
}

/** In SI units: mm per 5 min, °C, °C, m/s of gust speed, mm/h. */
export const THRESHOLD_LIMITS: Record<AlertType, Limits> = {
  rainSoon: { min: 0.1, max: 2, default: 0.1 },
  frost: { min: -20, max: 5, default: 0 },
  heat: { min: 25, max: 45, default: 30 },
  wind: { min: 8, max: 40, default: 17 },
  heavyRain: { min: 2, max: 50, default: 10 },
};

export const LEAD_MINUTES_LIMITS: Limits = { min: 15, max: 60, default: 30 };

/** A rule as the phone stores it and the server receives it. */
export const alertRuleSchema = z
  .strictObject({
    id: z.uuid(),
    placeId: z.uuid(),
    type: z.enum(ALERT_TYPES),
    threshold: z.number(),
    /** Null for every type but rainSoon. */
    leadMinutes: z.int().min(LEAD_MINUTES_LIMITS.min).max(LEAD_MINUTES_LIMITS.max).nullable(),
    delivery: z.enum(DELIVERIES),
    paused: z.boolean(),
    /** The server owns this value and ignores it in a request. */
    lastFiredAt: z.iso.datetime({ offset: true }).nullish(),
    updatedAt: z.iso.datetime({ offset: true }),
  })
  .superRefine(({ type, threshold, leadMinutes }, context) => {
    const { min, max } = THRESHOLD_LIMITS[type];
    if (threshold < min || threshold > max) {
      const message = `expected a ${type} threshold from ${min} to ${max}, received ${threshold}`;
      context.addIssue({ code: 'custom', path: ['threshold'], message });
    }
    if (type === 'rainSoon' && leadMinutes === null) {
      const message = 'expected a number for type rainSoon, received null';
      context.addIssue({ code: 'custom', path: ['leadMinutes'], message });
    }
  });

export type AlertRule = z.infer<typeof alertRuleSchema>;

/** The fields that decide whether a rule matches the weather. */
export type RuleCondition = Pick<AlertRule, 'type' | 'threshold' | 'leadMinutes'>;
