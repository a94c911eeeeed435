import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AlertPush } from '../../core/alerts/alertPush';
import { DAY_MS, type Timestamp } from '../../core/time/duration';

const KEY_PREFIX = 'nieselo.countdownSentAt.';
/** Longer than any countdown, so a push about a forgotten event has expired. */
const RETENTION_MS = DAY_MS;

/** Persisted, because each push can start a new process. Null for an unknown event. */
export async function readLastSentAt(eventId: string): Promise<Timestamp | null> {
  const sentAt = await AsyncStorage.getItem(KEY_PREFIX + eventId);
  return sentAt === null ? null : Date.parse(sentAt);
}

export async function recordPush({ eventId, sentAt }: AlertPush): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const [key, storedSentAt] of await AsyncStorage.multiGet(keys)) {
    const ageMs = Date.parse(sentAt) - Date.parse(storedSentAt ?? sentAt);
    if (ageMs > RETENTION_MS) await AsyncStorage.removeItem(key);
  }
  await AsyncStorage.setItem(KEY_PREFIX + eventId, sentAt);
}
