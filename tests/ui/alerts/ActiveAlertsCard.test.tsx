import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createRule } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

function renderHome(options = {}) {
  return renderApp({ rules: [createRule()], notificationPermission: 'granted', ...options });
}

it('invites to add the first alert', async () => {
  const { getPathname } = await renderHome({ rules: [] });
  await pressButton(/^Add an alert/);
  expect(getPathname()).toBe('/rule');
});

it('highlights the trigger hour of a pressed alert', async () => {
  await renderHome({ scenario: { weather: 'frost' } });
  await pressButton('Down to −3 °C, Mon 03:00');
  expect(screen.getByTestId('readout')).toHaveTextContent(/^Mon 03:00/);
});

it('says when no alert is active', async () => {
  await renderHome({ scenario: { weather: 'heat' } });
  expect(await screen.findByText('No active alerts')).toBeOnTheScreen();
});

it('gives no all-clear while the radar of a rain rule has failed', async () => {
  const rules = [createRule({ type: 'rainSoon', threshold: 0.1, leadMinutes: 30 })];
  await renderHome({ rules, scenario: { radarFault: 'serverError' } });
  expect(await screen.findByText('Manage alerts')).toBeOnTheScreen();
});

it('says when notifications are off', async () => {
  await renderHome({ notificationPermission: 'denied' });
  expect(await screen.findByText('Notifications off')).toBeOnTheScreen();
});
