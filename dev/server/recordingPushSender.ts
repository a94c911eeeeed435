import type { AlertPush } from '../../core/alerts/alertPush';
import type { PushSender } from '../../core/services/push';

export interface RecordedPush {
  token: string;
  push: AlertPush;
}

export interface RecordingPushSender extends PushSender {
  /** Every push so far, oldest first. */
  readonly history: readonly RecordedPush[];
  /** The pushes for `token` that no earlier call has returned. */
  drainPushes(token: string): AlertPush[];
}

export function createRecordingPushSender(): RecordingPushSender {
  const history: RecordedPush[] = [];
  const drainedLengthsByToken = new Map<string, number>();
  return {
    history,
    async send(token, push) {
      history.push({ token, push });
      return 'sent';
    },
    drainPushes(token) {
      const newRecords = history.slice(drainedLengthsByToken.get(token));
      drainedLengthsByToken.set(token, history.length);
      return newRecords.filter((record) => record.token === token).map(({ push }) => push);
    },
  };
}
