import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';

it('opens onboarding on the first launch', async () => {
  const { getPathname } = await renderApp({ isFirstLaunch: true });
  expect(getPathname()).toBe('/onboarding');
});

it('opens the screen of a pressed tab', async () => {
  const { getPathname } = await renderApp({ places: [] });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(getPathname()).toBe('/settings');
});

it('leads from an unknown link to the forecast', async () => {
  const { getPathname } = await renderApp({ path: '/no/such/page', places: [] });
  fireEvent.press(screen.getByRole('button', { name: 'Go to the forecast' }));
  expect(getPathname()).toBe('/');
});

it('tells the user about damaged stored data', async () => {
  await renderApp({ storedItems: { 'nieselo.userData': '{"version":1,"sta' } });
  expect(screen.getByText('Your saved data could not be read')).toBeVisible();
});
