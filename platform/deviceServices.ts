import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { HeadlessServices } from '../core/services/services';
import { readAppConfig } from './appConfig';
import { createAppleLiveActivities } from './apple/liveActivities';
import { createAppleWidgetPublisher } from './apple/widgetPublisher';
import { systemClock } from './clock';
import { haptics } from './haptics';
import { createAppLifecycle } from './lifecycle';
import { createLocationService } from './location';
import { createFileFrameStore } from './map/fileFrameStore';
import { networkMonitor } from './network';
import { createOperatingSystem } from './operatingSystem';
import { createNotificationService } from './push/notificationService';
import { createPushReceiver } from './push/pushReceiver';
import { secureStorage } from './secureStorage';
import { createAndroidLiveActivities } from './widgets/androidCountdown';
import {
  createAndroidWidgetPublisher,
  type AndroidWidgetPublisher,
} from './widgets/androidWidgetPublisher';

interface WidgetServices extends Pick<HeadlessServices, 'widgets' | 'liveActivities'> {
  registerWidgetPlacePicker?: AndroidWidgetPublisher['registerPlacePicker'];
}

function createWidgetServices(): WidgetServices {
  if (Platform.OS === 'ios') {
    return { widgets: createAppleWidgetPublisher(), liveActivities: createAppleLiveActivities() };
  }
  const widgets = createAndroidWidgetPublisher();
  return {
    widgets,
    liveActivities: createAndroidLiveActivities(),
    registerWidgetPlacePicker: widgets.registerPlacePicker,
  };
}

/** Call this while the bundle loads: the adapters define the app's background tasks. */
export function createDeviceServices(): HeadlessServices & WidgetServices {
  const logger = console;
  return {
    config: readAppConfig(),
    fetch,
    clock: systemClock,
    logger,
    createUuid: randomUUID,
    storage: AsyncStorage,
    secureStorage,
    network: networkMonitor,
    lifecycle: createAppLifecycle(logger),
    system: createOperatingSystem(),
    haptics,
    location: createLocationService(),
    push: createPushReceiver(logger),
    notifications: createNotificationService(),
    frameStore: createFileFrameStore(),
    ...createWidgetServices(),
  };
}
