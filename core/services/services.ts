import type { LiveActivityService } from './liveActivities';
import type { LocationService } from './location';
import type { NotificationService, PushReceiver } from './push';
import type { FrameStore } from './radarMap';
import type {
  AppConfig,
  AppLifecycle,
  AppStorage,
  Clock,
  Fetch,
  Haptics,
  KeyValueStorage,
  Logger,
  NetworkMonitor,
  OperatingSystem,
} from './system';
import type { WidgetPublisher } from './widgets';

/** Everything external that works without a React tree. An entry point provides it. */
export interface HeadlessServices {
  config: AppConfig;
  fetch: Fetch;
  clock: Clock;
  logger: Logger;
  createUuid(): string;
  storage: AppStorage;
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  system: OperatingSystem;
  haptics: Haptics;
  location: LocationService;
  push: PushReceiver;
  notifications: NotificationService;
  liveActivities: LiveActivityService;
  widgets: WidgetPublisher;
  frameStore: FrameStore;
}
