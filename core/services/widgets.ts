import type { WidgetSnapshot } from '../widgets/snapshot';
import type { Unsubscribe } from './system';

/** An open watch app lists every place; a widget shows only its own. */
export type RefreshSource = 'widget' | 'watchApp';

/** The home and lock-screen widgets, the iOS extensions and the watch. */
export interface WidgetPublisher {
  /** Redraws every surface from `snapshot`. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** Discards the published snapshot and redraws every surface. */
  clear(): Promise<void>;
  /** The place of each installed widget and complication; null for one that shows the first place. */
  getInstalledPlaceIds(): Promise<(string | null)[]>;
  /** The widgets or the watch need new data. A background task stays alive until `handler` resolves. */
  onRefreshRequest(handler: (source: RefreshSource) => Promise<void>): Unsubscribe;
}

/** The screen that configures an Android widget. A place id of null selects the first place. */
export interface WidgetPlacePickerProps {
  selectedPlaceId: string | null;
  /** Rejects when the selection could not be saved. */
  onSelect: (placeId: string | null) => Promise<void>;
  onCancel: () => void;
}
