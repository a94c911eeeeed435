import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { lazy, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { createApp } from '../createApp';
import { getDeviceLocale } from '../platform/locale';
import { createFileFrameStore } from '../platform/map/fileFrameStore';
import { exposeFakes, getTestEnvironment } from './automation';
import { createBlobFrameStore } from './map/blobFrameStore';
import { DevPanel } from './panel/DevPanel';
import { persistPermissions } from './panel/persistPermissions';
import { createFakeServices } from './services/createFakeServices';
import { createEnvironment } from './services/environment';
import './preview.css';

const DEV_SERVER_PORT = 3000;
const isBrowser = Platform.OS === 'web';
// A phone reaches the alert server on the host that serves its bundle.
const serverHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const testEnvironment = getTestEnvironment();
const environment = createEnvironment(
  testEnvironment ?? {
    locale: getDeviceLocale(),
    serverUrl: `http://${serverHost}:${DEV_SERVER_PORT}`,
    scenario: { weather: 'rainSoon' },
  },
);
if (isBrowser && !testEnvironment) persistPermissions(environment, localStorage);

const services = {
  ...createFakeServices(environment),
  logger: console,
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  frameStore: isBrowser ? createBlobFrameStore() : createFileFrameStore(),
  // Lazy, because each map library fails on import on the other's platform.
  RadarMap: lazy(async () => ({
    default: isBrowser
      ? (await import('./map/BrowserRadarMap')).BrowserRadarMap
      : (await import('../platform/map/NativeRadarMap')).NativeRadarMap,
  })),
};
exposeFakes(services);

const App = createApp(services);

function DevApp(): ReactNode {
  return <App>{!testEnvironment && <DevPanel services={services} />}</App>;
}

registerRootComponent(DevApp);
