import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readSelectedPlaceId } from '../../../platform/widgets/placeSelections';
import { HAMBURG } from '../../support/factories';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads the place that version 1 has stored for a widget', async () => {
  await AsyncStorage.setItem('nieselo.widgetPlace.7', HAMBURG.id);
  expect(await readSelectedPlaceId(7)).toBe(HAMBURG.id);
});
