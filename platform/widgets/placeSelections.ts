import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'nieselo.widgetPlace.';

/** Null for a widget that shows the first place. */
export function readSelectedPlaceId(widgetId: number): Promise<string | null> {
  return AsyncStorage.getItem(KEY_PREFIX + widgetId);
}

export function saveSelectedPlaceId(widgetId: number, placeId: string | null): Promise<void> {
  const key = KEY_PREFIX + widgetId;
  return placeId === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, placeId);
}

export async function clearSelectedPlaceIds(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
