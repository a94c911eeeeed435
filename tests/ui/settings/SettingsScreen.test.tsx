import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '../../../dev/services/fakeSystem';
import { PALETTES } from '../../../theme';
import { createLocationPermission, createMyLocationOptions } from '../../support/placeFixtures';
import { renderApp } from '../../support/renderApp';
import { advanceTimers, pressButton, returnToApp } from '../../support/screenActions';

function renderSettings(options = {}) {
  return renderApp({ path: '/settings', ...options });
}

function setMyLocationSwitch(isOn) {
  fireEvent(screen.getByLabelText('My location'), 'valueChange', isOn);
  return advanceTimers(0);
}

it('changes one unit and keeps the others', async () => {
  const { runtime } = await renderSettings();
  fireEvent.press(screen.getByRole('radio', { name: '°F' }));
  expect(runtime.userData.getState().settings.units).toEqual({
    tempUnit: 'F',
    precipUnit: 'mm',
    windUnit: 'kmh',
  });
});

it('applies the dark appearance at once', async () => {
  await renderSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(screen.getByText('Temperature')).toHaveStyle({ color: PALETTES.dark.textPrimary });
});

it('shows the version', async () => {
  await renderSettings();
  expect(screen.getByText(/^Nieselo \d+\.\d+\.\d+$/)).toBeVisible();
});

describe('My location', () => {
  it.each([
    ['undetermined', {}, /Access not requested yet/],
    ['denied', {}, /Access denied/],
    ['foreground', {}, /Allowed while using the app/],
    ['background', {}, /Always allowed/],
    ['foreground', { isApproximate: true }, /Approximate only/],
    ['foreground', { areServicesEnabled: false }, /Location services are off/],
  ])('describes the access "%s" with %o', async (access, overrides, expectedStatus) => {
    await renderSettings({ locationPermission: createLocationPermission(access, overrides) });
    expect(await screen.findByText(expectedStatus)).toBeVisible();
  });

  it('labels its native switch for screen readers', async () => {
    await renderSettings();
    expect(screen.getByLabelText('My location')).toHaveProp('accessibilityLabel', 'My location');
  });

  it('is turned on by its switch', async () => {
    const { runtime } = await renderSettings();
    await setMyLocationSwitch(true);
    expect(runtime.userData.getState().settings.myLocationEnabled).toBe(true);
  });

  it('is turned off by its switch', async () => {
    const { runtime } = await renderSettings(createMyLocationOptions());
    await setMyLocationSwitch(false);
    expect(runtime.userData.getState().settings.myLocationEnabled).toBe(false);
  });

  it('shows a revocation on the return to the app', async () => {
    const app = await renderSettings(createMyLocationOptions());
    await returnToApp(app, { locationPermission: createLocationPermission('denied') });
    expect(await screen.findByText('Access denied')).toBeVisible();
  });
});

describe('notifications', () => {
  it('can be allowed from the row', async () => {
    await renderSettings();
    await pressButton(/Needed for alerts/);
    expect(await screen.findByText('Notifications on')).toBeVisible();
  });

  it('link to the system settings while they are off', async () => {
    const { services } = await renderSettings({ notificationPermission: 'denied' });
    await pressButton(/Notifications off/);
    expect(services.system.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  it('show a changed permission on the return to the app', async () => {
    const app = await renderSettings({ notificationPermission: 'denied' });
    await returnToApp(app, { notificationPermission: 'granted' });
    expect(await screen.findByText('Notifications on')).toBeVisible();
  });
});

describe('about', () => {
  it('links the licence of MET Norway, DWD and GeoNames', async () => {
    const { services } = await renderSettings();
    await pressButton(/Data sources/);
    screen.getAllByRole('link', { name: 'CC BY 4.0' }).forEach((link) => fireEvent.press(link));
    expect(services.system.openedUrls).toEqual(
      Array(3).fill('https://creativecommons.org/licenses/by/4.0/'),
    );
  });

  it('names the push services among the recipients of data', async () => {
    await renderSettings();
    await pressButton(/What leaves this phone/);
    expect(screen.getByRole('heading', { name: 'Apple or Google' })).toBeVisible();
  });
});

describe('"Delete all data"', () => {
  it('deletes nothing when it is cancelled', async () => {
    const { runtime } = await renderSettings();
    await pressButton('Delete all data');
    await pressButton('Cancel');
    expect(runtime.userData.getState().places).toHaveLength(1);
  });

  it('returns to onboarding when it is confirmed', async () => {
    const { getPathname } = await renderSettings();
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(getPathname()).toBe('/onboarding');
  });

  it('says that the server follows later while offline', async () => {
    await renderSettings({ isOnline: false });
    await pressButton('Delete all data');
    expect(screen.getByText(/from the alert server once you are online/)).toBeVisible();
  });
});
