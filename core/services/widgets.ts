import type { WidgetSnapshot } from '../widgets/snapshot';
import type { Unsubscribe } from './system';

/** The home and lock-screen widgets, the iOS extensions and the watch. */
export interface WidgetPublisher {
  /** Stores `snapshot` and redraws every surface. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** Deletes the stored snapshot and redraws every surface. */
  clear(): Promise<void>;
  /** The place of each installed widget and complication; null for one that shows the first place. */
  getInstalledPlaceIds(): Promise<(string | null)[]>;
  /** A widget or the watch needs new data. A background task stays alive until `handler` resolves. */
  onRefreshRequest(handler: () => Promise<void>): Unsubscribe;
}
