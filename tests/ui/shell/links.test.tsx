import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Linking } from 'react-native';
import { getForecastPath, getForecastUrl, URL_SCHEME } from '../../../core/links';
import { createPush, createRule, HAMBURG, MUNICH, NOW } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const RULE = createRule();
const VALID_PATHS = [
  getForecastPath(MUNICH.id, NOW),
  `/place/${MUNICH.id}`,
  `/rule?placeId=${MUNICH.id}&ruleId=${RULE.id}`,
];
const URL_FRAGMENTS = ['%', '%E0%A4', '/', '/..', '?', '#', '&placeId=1', '&time=9', '🌧'];

const damagedPaths = fc
  .tuple(
    fc.constantFrom(...VALID_PATHS),
    fc.integer({ min: 1, max: 90 }),
    fc.nat(10),
    fc.oneof(fc.string(), fc.constantFrom(...URL_FRAGMENTS)),
  )
  .map(([path, index, length, text]) => path.slice(0, index) + text + path.slice(index + length));

/** Without a `path`, the router asks the system for the URL, as it does on a phone. */
function launchWithUrl(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return renderApp({ path: null, places: [MUNICH, HAMBURG], rules: [RULE], isOnline: false });
}

it('opens the place of the widget that launched the app', async () => {
  await launchWithUrl(getForecastUrl(HAMBURG.id));
  expect(await screen.findByRole('heading', { name: 'Hamburg' })).toBeVisible();
});

it('opens the place of the notification that launched the app', async () => {
  const tap = { data: createPush({ placeId: HAMBURG.id }), isTap: true };
  const push = {
    register: async () => null,
    onTokenChange: () => {},
    onReceive: (handler) => handler(tap),
  };
  await renderApp({ places: [MUNICH, HAMBURG], serviceOverrides: { push } });
  expect(await screen.findByRole('heading', { name: 'Hamburg' })).toBeVisible();
});

it.each([
  ...fc.sample(damagedPaths, { seed: 1, numRuns: 30 }),
  '/forecast',
  '/forecast/%',
  '/invalid host:port',
  `/forecast/${MUNICH.id}?time=1&time=2`,
  '/?screen=missing',
])('opens a usable screen for the damaged link %j', async (path) => {
  await launchWithUrl(`${URL_SCHEME}:/${path}`);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryAllByRole('button').length).toBeGreaterThan(0);
});
