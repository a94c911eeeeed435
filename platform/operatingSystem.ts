import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';
import type { OperatingSystem } from '../core/services/system';
import { getDeviceLocale } from './locale';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createOperatingSystem(): OperatingSystem {
  void SplashScreen.preventAutoHideAsync();
  return {
    getLocale: getDeviceLocale,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setWindowColor: (color) => void setBackgroundColorAsync(color),
    hideSplashScreen: () => SplashScreen.hide(),
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
