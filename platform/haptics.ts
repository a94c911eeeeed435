import {
  AndroidHaptics,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../core/services/system';

// On Android, `selectionAsync` and `impactAsync` drive the vibrator and ignore the haptics setting.
export const haptics: Haptics = Platform.select({
  android: {
    playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    playImpact: () => void performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  },
  default: {
    playSelection: () => void selectionAsync(),
    playImpact: () => void impactAsync(),
  },
});
