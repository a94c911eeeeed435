import { describe, expect, it } from 'vitest';
import { isPushCurrent, recordPush } from '../../../core/alerts/pushLog';
import { DAY_MS } from '../../../core/time/duration';
import { createPush, createUuid, NOW } from '../../support/factories';

const EARLIER = '2027-04-11T12:10:00.000Z';
const LATER = '2027-04-11T12:14:00.000Z';

describe('isPushCurrent', () => {
  it.each([
    ['an update after its start', true, ['start', EARLIER], ['update', LATER]],
    ['a start that its end overtook', false, ['end', LATER], ['start', EARLIER]],
    ['an identical start', false, ['start', EARLIER], ['start', EARLIER]],
    ['a retried notification', false, ['notify', EARLIER], ['notify', LATER]],
  ])('for %s is %s', (_, expected, [firstAction, firstSentAt], [action, sentAt]) => {
    const records = recordPush(createPush({ action: firstAction, sentAt: firstSentAt }), [], NOW);
    expect(isPushCurrent(createPush({ action, sentAt }), records, NOW)).toBe(expected);
  });

  it('accepts the notification of another event', () => {
    const records = recordPush(createPush(), [], NOW);
    expect(isPushCurrent(createPush({ eventId: createUuid(202) }), records, NOW)).toBe(true);
  });

  it('rejects an expired notification', () => {
    expect(isPushCurrent(createPush({ expiresAt: EARLIER }), [], NOW)).toBe(false);
  });

  it('accepts an expired end', () => {
    expect(isPushCurrent(createPush({ action: 'end', expiresAt: EARLIER }), [], NOW)).toBe(true);
  });
});

describe('recordPush', () => {
  it('drops the records that expired more than a day ago', () => {
    const oldRecords = recordPush(createPush(), [], NOW);
    const records = recordPush(
      createPush({ eventId: createUuid(202) }),
      oldRecords,
      NOW + 2 * DAY_MS,
    );
    expect(records.map((record) => record.eventId)).toEqual([createUuid(202)]);
  });
});
