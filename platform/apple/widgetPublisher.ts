import { requireNativeModule, type NativeModule } from 'expo';
import type { WidgetPublisher } from '../../core/services/widgets';

/** modules/nieselo-apple/ios/App/WidgetPublisherModule.swift */
declare class WidgetPublisherModule extends NativeModule<{
  onWidgetRefreshRequest(): void;
  onWatchRefreshRequest(): void;
}> {
  /** Stores `json` in the App Group, reloads the widgets and sends it to the watch. Null deletes. */
  setSnapshot(json: string | null): Promise<void>;
  getInstalledPlaceIds(): Promise<string[]>;
}

/** Call only on iOS: Android does not link the native module. */
export function createAppleWidgetPublisher(): WidgetPublisher {
  const nativeModule = requireNativeModule<WidgetPublisherModule>('WidgetPublisher');
  return {
    publish: (snapshot) => nativeModule.setSnapshot(JSON.stringify(snapshot)),
    clear: () => nativeModule.setSnapshot(null),
    getInstalledPlaceIds: () => nativeModule.getInstalledPlaceIds(),
    onRefreshRequest(handler) {
      // The native module keeps the app running for as long as iOS allows.
      const subscriptions = [
        nativeModule.addListener('onWidgetRefreshRequest', () => void handler('widget')),
        nativeModule.addListener('onWatchRefreshRequest', () => void handler('watchApp')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
