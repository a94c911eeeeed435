import { z } from 'zod';
import { alertRuleSchema, MAX_RULES_PER_PLACE } from '../alerts/rule';
import { coordinatesSchema } from '../places/coordinates';
import { MAX_PLACE_COUNT } from '../places/place';

const MAX_RULE_COUNT = MAX_PLACE_COUNT * MAX_RULES_PER_PLACE;
const MAX_TOKEN_LENGTH = 4096;

const pushTokenSchema = z
  .string()
  .max(MAX_TOKEN_LENGTH)
  .regex(/^(ios|android):[\w:.-]+$/, 'expected "ios:<token>" or "android:<token>"');

const registrationFieldsSchema = z.strictObject({
  pushToken: pushTokenSchema.nullable(),
  /** iOS only, and absent while live activities are off. All tokens have the platform prefix. */
  pushToStartToken: pushTokenSchema.optional(),
  /** iOS only: the token of each running live activity. */
  activityTokens: z
    .array(z.strictObject({ eventId: z.uuid(), token: pushTokenSchema }))
    .max(MAX_RULE_COUNT)
    .optional(),
  places: z
    .array(z.strictObject({ id: z.uuid(), ...coordinatesSchema.shape }))
    .max(MAX_PLACE_COUNT),
  rules: z.array(alertRuleSchema).max(MAX_RULE_COUNT),
});

/** The body of `PUT /registration`: everything that the server learns about a device. */
export type Registration = z.infer<typeof registrationFieldsSchema>;

function checkReferences({ places, rules }: Registration, context: z.RefinementCtx): void {
  function addIssue(path: (string | number)[], message: string): void {
    context.addIssue({ code: 'custom', path, message });
  }

  const ruleCountsByPlaceId = new Map<string, number>();
  places.forEach(({ id }, index) => {
    if (ruleCountsByPlaceId.has(id)) addIssue(['places', index, 'id'], 'expected a unique id');
    ruleCountsByPlaceId.set(id, 0);
  });

  const ruleIds = new Set<string>();
  rules.forEach(({ id, placeId }, index) => {
    if (ruleIds.has(id)) addIssue(['rules', index, 'id'], 'expected a unique id');
    ruleIds.add(id);
    const ruleCount = ruleCountsByPlaceId.get(placeId);
    if (ruleCount === undefined) {
      addIssue(['rules', index, 'placeId'], 'expected the id of an entry in places');
    } else if (ruleCount === MAX_RULES_PER_PLACE) {
      addIssue(['rules', index], `expected at most ${MAX_RULES_PER_PLACE} rules per place`);
    } else {
      ruleCountsByPlaceId.set(placeId, ruleCount + 1);
    }
  });
}

export const registrationSchema = registrationFieldsSchema.superRefine(checkReferences);

export const registrationResponseSchema = z.object({
  rules: z.array(z.object({ id: z.uuid(), lastFiredAt: z.iso.datetime().nullable() })),
});

export type RegistrationResponse = z.infer<typeof registrationResponseSchema>;
export type LiveActivityTokens = Pick<Registration, 'pushToStartToken' | 'activityTokens'>;
