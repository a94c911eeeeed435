import { DEVICES, expect, test } from '../e2e/support/app';
import {
  createRule,
  createUuid,
  GERMAN_LOCALE,
  IMPERIAL_UNITS,
  MUNICH,
  MY_LOCATION,
  OSLO,
  US_LOCALE,
} from '../support/factories';

const RAIN_RULE = createRule({
  id: createUuid(102),
  type: 'rainSoon',
  threshold: 0.1,
  leadMinutes: 15,
  delivery: 'liveActivity',
});
const WIND_RULE = createRule({
  id: createUuid(103),
  type: 'wind',
  threshold: 60 / 3.6,
  lastFiredAt: '2027-04-11T09:05:00Z',
});
const HEAT_RULE = createRule({ id: createUuid(104), type: 'heat', threshold: 30, paused: true });
const RULES = [RAIN_RULE, WIND_RULE, createRule(), HEAT_RULE];

const STORM = { scenario: { weather: 'storm' } };
const RAIN_SOON = { scenario: { weather: 'rainSoon' } };
const VARIANTS = {
  small: { device: DEVICES.smallPhone },
  german: { locale: GERMAN_LOCALE },
  'small-german': { device: DEVICES.smallPhone, locale: GERMAN_LOCALE },
  'small-imperial': {
    device: DEVICES.smallPhone,
    locale: US_LOCALE,
    settings: { units: IMPERIAL_UNITS },
  },
  landscape: { device: DEVICES.phoneLandscape },
  tablet: { device: DEVICES.tablet },
};

async function openDetail({ app, page }, { place = MUNICH, ...options } = {}) {
  await app.launch({
    path: `/place/${place.id}`,
    places: [place],
    rules: RULES,
    notificationPermission: 'granted',
    ...STORM,
    ...options,
  });
  await expect(page.getByRole('heading', { name: 'Name' })).toBeVisible();
  await expect(page.getByText(/No current weather data|Keine aktuellen/)).toHaveCount(0);
}

async function openEditor({ app, page }, { rule = undefined, ...options } = {}) {
  const path = `/rule?placeId=${MUNICH.id}${rule ? `&ruleId=${rule.id}` : ''}`;
  await app.launch({ path, rules: rule ? [rule] : [], ...options });
  await expect(page.getByTestId('threshold-chart').locator('svg')).toBeVisible();
}

test.describe('place detail', () => {
  test('no rules', async ({ app, page }) => {
    await openDetail({ app, page }, { rules: [] });
    await app.saveScreenshots('place-no-rules');
  });

  test('rules', async ({ app, page }) => {
    await openDetail({ app, page });
    await app.saveScreenshots('place-rules');
  });

  test('invalid name', async ({ app, page }) => {
    await openDetail({ app, page });
    await page.getByRole('button', { name: 'Rename Munich' }).tap();
    await page.getByRole('textbox').fill('The allotment behind the old railway station');
    await app.saveScreenshots('place-invalid-name');
  });

  test('notifications off', async ({ app, page }) => {
    await openDetail({ app, page }, { notificationPermission: 'denied' });
    await app.saveScreenshots('place-notifications-off');
  });

  test('not synced', async ({ app, page }) => {
    await openDetail({ app, page });
    await app.updateEnvironment({ serverFault: 'serverError' });
    await page.getByRole('switch', { name: /^Heat/ }).tap();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await app.saveScreenshots('place-not-synced');
  });

  test('limit reached', async ({ app, page }) => {
    const frostRules = [0, -4, -6, -8, -10, -15].map((threshold, index) =>
      createRule({ id: createUuid(110 + index), threshold }),
    );
    await openDetail({ app, page }, { rules: [...RULES, ...frostRules] });
    await page.getByRole('button', { name: 'Delete place' }).scrollIntoViewIfNeeded();
    await app.saveScreenshots('place-limit');
  });

  test('delete confirmation', async ({ app, page }) => {
    await openDetail({ app, page });
    await page.getByRole('button', { name: 'Delete place' }).tap();
    await expect(page.getByText('Delete Munich?')).toBeVisible();
    await app.saveScreenshots('place-delete');
  });

  test('My location outside radar coverage, without background access', async ({ app, page }) => {
    const position = { lat: OSLO.lat, lon: OSLO.lon };
    await openDetail(
      { app, page },
      {
        place: { ...MY_LOCATION, ...position },
        rules: [RAIN_RULE, createRule()].map((rule) => ({ ...rule, placeId: MY_LOCATION.id })),
        position,
        settings: { myLocationEnabled: true },
        locationPermission: {
          access: 'foreground',
          isApproximate: false,
          areServicesEnabled: true,
        },
      },
    );
    await app.saveScreenshots('place-my-location');
  });

  for (const [name, options] of Object.entries(VARIANTS)) {
    test(`variant ${name}`, async ({ app, page }) => {
      await openDetail({ app, page }, options);
      await app.saveScreenshots(`place-${name}`);
    });
  }
});

test.describe('rule editor', () => {
  const WEATHER_BY_TYPE = {
    'Rain soon': 'rainSoon',
    Frost: 'frost',
    Heat: 'heat',
    Wind: 'seasonal',
    'Heavy rain': 'storm',
  };

  for (const [typeName, weather] of Object.entries(WEATHER_BY_TYPE)) {
    test(`type ${typeName}`, async ({ app, page }) => {
      await openEditor({ app, page }, { scenario: { weather } });
      await page.getByRole('radio', { name: typeName }).tap();
      await expect(page.getByTestId('threshold-chart').locator('svg')).toBeVisible();
      await app.saveScreenshots(`rule-${typeName.toLowerCase().replace(' ', '-')}`);
    });
  }

  test('invalid threshold', async ({ app, page }) => {
    await openEditor({ app, page });
    await page.getByRole('radio', { name: 'Wind' }).tap();
    await page.getByRole('textbox').fill('200');
    await app.saveScreenshots('rule-invalid');
  });

  test('rain soon outside coverage', async ({ app, page }) => {
    await app.launch({ path: `/rule?placeId=${OSLO.id}`, places: [OSLO] });
    await page.getByRole('radio', { name: 'Rain soon' }).tap();
    await app.saveScreenshots('rule-outside-coverage');
  });

  test('no weather data', async ({ app, page }) => {
    await app.launch({ path: `/rule?placeId=${OSLO.id}`, places: [OSLO], isOnline: false });
    await expect(page.getByText(/^No current weather data/)).toBeVisible();
    await app.saveScreenshots('rule-no-data');
  });

  test('editing', async ({ app, page }) => {
    await openEditor({ app, page }, { rule: WIND_RULE, ...STORM });
    await app.saveScreenshots('rule-editing');
  });

  test('discard confirmation', async ({ app, page }) => {
    await openEditor({ app, page }, { rule: WIND_RULE });
    await page.getByRole('button', { name: 'Increase threshold' }).tap();
    await page.getByRole('button', { name: 'Close' }).tap();
    await expect(page.getByText('Discard your changes?')).toBeVisible();
    await app.saveScreenshots('rule-discard');
  });

  for (const [name, options] of Object.entries(VARIANTS)) {
    test(`variant ${name}`, async ({ app, page }) => {
      await openEditor({ app, page }, { ...RAIN_SOON, ...options });
      await app.saveScreenshots(`rule-${name}`);
    });
  }
});

test('active alerts on Home', async ({ app, page }) => {
  await app.launch({ rules: RULES, notificationPermission: 'granted', ...STORM });
  await page
    .getByRole('heading', { name: 'Active alerts' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await app.saveScreenshots('home-active-alerts');
});
