import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '../../../dev/services/fakeSystem';
import { GERMAN_LOCALE, US_LOCALE } from '../../support/factories';
import { createLocationPermission } from '../../support/placeFixtures';
import { renderApp } from '../../support/renderApp';
import { advanceTimers, pressButton, returnToApp } from '../../support/screenActions';

function renderOnboarding(options = {}) {
  return renderApp({ isFirstLaunch: true, ...options });
}

it.each([
  ['Germany', GERMAN_LOCALE, ['°C', 'mm', 'km/h']],
  ['the United States', US_LOCALE, ['°F', 'in', 'mph']],
])('preselects the units of %s', async (_region, locale, expectedUnits) => {
  await renderOnboarding({ locale });
  for (const name of expectedUnits) expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('saves a chosen unit', async () => {
  const { runtime } = await renderOnboarding();
  fireEvent.press(screen.getByRole('radio', { name: 'kn' }));
  expect(runtime.userData.getState().settings.units.windUnit).toBe('kn');
});

it('opens the search above the empty Home', async () => {
  const { getPathname } = await renderOnboarding();
  await pressButton('Search a place');
  expect(getPathname()).toBe('/search');
  await pressButton('Close');
  expect(getPathname()).toBe('/');
  expect(screen.getByRole('button', { name: 'Add a place' })).toBeVisible();
});

it('opens Home for My location', async () => {
  const { getPathname } = await renderOnboarding();
  await pressButton('Use my location');
  expect(await screen.findByRole('heading', { name: 'My location' })).toBeVisible();
  expect(getPathname()).toBe('/');
});

it('shows that it is locating', async () => {
  await renderOnboarding({ position: null });
  await pressButton('Use my location');
  expect(screen.getByRole('button', { name: 'Finding your location…' })).toBeBusy();
});

it('offers another attempt after 15 s without a fix', async () => {
  const { getPathname, updateEnvironment } = await renderOnboarding({ position: null });
  await pressButton('Use my location');
  await advanceTimers(15_000);
  await updateEnvironment({ position: { lat: 53.55, lon: 10 } });
  await pressButton('Try again');
  expect(getPathname()).toBe('/');
});

it('links to the system settings after a denial', async () => {
  const { services } = await renderOnboarding({ acceptsPrompts: false });
  await pressButton('Use my location');
  await pressButton('Open Settings');
  expect(services.system.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

it('continues to Home when access was granted in the system settings', async () => {
  const app = await renderOnboarding({ acceptsPrompts: false });
  await pressButton('Use my location');
  await pressButton('Open Settings');
  await returnToApp(app, { locationPermission: createLocationPermission('foreground') });
  expect(app.getPathname()).toBe('/');
});

it('explains that location services are off', async () => {
  await renderOnboarding({
    locationPermission: createLocationPermission('denied', { areServicesEnabled: false }),
  });
  await pressButton('Use my location');
  expect(await screen.findByText('Location services are off')).toBeVisible();
});
