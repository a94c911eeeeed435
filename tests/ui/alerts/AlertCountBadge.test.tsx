import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createRule } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

it('names the active alert of a place', async () => {
  await renderApp({ path: '/places', rules: [createRule()], scenario: { weather: 'frost' } });
  expect(await screen.findByText('1 alert · Frost Mon 03:00')).toBeOnTheScreen();
});

it('tells screen readers when notifications are off', async () => {
  await renderApp({
    path: '/places',
    rules: [createRule()],
    notificationPermission: 'denied',
    scenario: { weather: 'heat' },
  });
  expect(await screen.findByLabelText('1 alert, Notifications off')).toBeOnTheScreen();
});
