import { MINUTE_MS } from '../../core/time/duration';
import { createForecastOptions } from '../support/forecastResponse';
import { expect, test } from './support/app';
import { dragChartTo, getChart, getChartPoint, waitForStoredForecast } from './support/home';

/** Drags from the middle of the chart, leaves the finger down, and returns the scrolled distance. */
async function dragBy({ app, page }, { dx, dy }) {
  await expect(page.getByText('No rain in the next two hours')).toBeVisible();
  const start = await getChartPoint(page, 0.5);
  await app.startTouch(start);
  await app.moveTouch({ x: start.x + dx, y: start.y + dy });
  return start.y - (await getChartPoint(page, 0.5)).y;
}

test('check 3: dragging to 18:00 shows the values of that hour', async ({ app, page }) => {
  await app.launch(
    createForecastOptions({
      4: { tempC: 14, precipMm: 2.8, windMs: 10, gustMs: 18, cloudPct: 95 },
    }),
  );

  await dragChartTo({ app, page }, 4 / 48);

  await expect(page.getByTestId('readout')).toHaveText(
    'Sun 18:00 14° Rain 2.8 mm Wind W 36 km/h Gusts 65 Cloud 95 %',
    { useInnerText: true },
  );
});

test('check 4: switching to °F shows 10 °C as 50° in chart and list', async ({ app, page }) => {
  await app.launch(createForecastOptions());
  await expect(getChart(page)).toContainText('10°');

  await app.openTab('Settings');
  await page.getByRole('radio', { name: '°F' }).tap();
  await app.openTab('Forecast');

  await expect(getChart(page)).toContainText('50°');
  await page.getByRole('radio', { name: 'List' }).tap();
  await expect(page.getByTestId('hour-row').first()).toContainText('50°');
});

test('check 5: rain at +20 min gives a sentence with its start time', async ({ app, page }) => {
  await app.launch({ scenario: { weather: 'rainSoon' } });

  await expect(page.getByText('Rain from 14:35, about 2.4 mm in the next hour')).toBeVisible();
});

test('check 10: in airplane mode Home shows the cached chart and its age', async ({
  app,
  page,
}) => {
  await app.launch(createForecastOptions({ 4: { tempC: 14 } }));
  await waitForStoredForecast(page);

  await app.relaunch({ isOnline: false, clockOffsetMs: 42 * MINUTE_MS });

  await expect(getChart(page)).toContainText('14°');
  await expect(page.getByText('Updated 42 min ago').first()).toBeInViewport();
});

test('a mostly horizontal drag moves only the crosshair', async ({ app, page }) => {
  await app.launch(createForecastOptions());

  expect(await dragBy({ app, page }, { dx: 120, dy: -25 })).toBe(0);
  await expect(page.getByTestId('crosshair')).toBeVisible();
});

test('a mostly vertical drag only scrolls the page', async ({ app, page }) => {
  await app.launch(createForecastOptions());

  expect(await dragBy({ app, page }, { dx: 5, dy: -80 })).toBeGreaterThan(0);
  await expect(page.getByTestId('crosshair')).toBeHidden();
});

test('the rain panel and the whole chart fit above the tab bar', async ({ app, page }) => {
  await app.launch({ scenario: { weather: 'rainSoon' } });
  await expect(page.getByTestId('rain-bars')).toBeInViewport();

  const chart = await getChart(page).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(chart.y + chart.height).toBeLessThan(tabBar.y);
});
