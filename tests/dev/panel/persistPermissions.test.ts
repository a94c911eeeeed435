import { expect, it } from 'vitest';
import { persistPermissions } from '../../../dev/panel/persistPermissions';
import { createEnvironment } from '../../../dev/services/environment';

function createPersistedEnvironment(storedItems) {
  const environment = createEnvironment();
  persistPermissions(environment, {
    getItem: (key) => storedItems.get(key) ?? null,
    setItem: (key, value) => storedItems.set(key, value),
  });
  return environment;
}

it('restores a granted permission after a reload', () => {
  const storedItems = new Map();
  createPersistedEnvironment(storedItems).setState({ notificationPermission: 'granted' });
  expect(createPersistedEnvironment(storedItems).getState().notificationPermission).toBe('granted');
});
