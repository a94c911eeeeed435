import type { RefreshSource, WidgetPublisher } from '../../core/services/widgets';
import type { WidgetSnapshot } from '../../core/widgets/snapshot';

export interface FakeWidgets extends WidgetPublisher {
  /** The latest published snapshot; null after `clear`. */
  snapshot: WidgetSnapshot | null;
  publishCount: number;
  installedPlaceIds: (string | null)[];
  requestRefresh(source: RefreshSource): Promise<void>;
}

export function createFakeWidgets(): FakeWidgets {
  const refreshHandlers = new Set<(source: RefreshSource) => Promise<void>>();
  const widgets: FakeWidgets = {
    snapshot: null,
    publishCount: 0,
    installedPlaceIds: [],
    publish: async (snapshot) => {
      widgets.snapshot = snapshot;
      widgets.publishCount++;
    },
    clear: async () => {
      widgets.snapshot = null;
    },
    getInstalledPlaceIds: async () => widgets.installedPlaceIds,
    onRefreshRequest: (handler) => {
      refreshHandlers.add(handler);
      return () => refreshHandlers.delete(handler);
    },
    requestRefresh: async (source) => {
      await Promise.all([...refreshHandlers].map((handler) => handler(source)));
    },
  };
  return widgets;
}
