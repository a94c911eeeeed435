import { VALUE_AXIS_WIDTH } from '../../../core/meteogram/chartContext';
import { WEATHER_CACHE_KEY } from '../../../state/weather/weatherPersister';
import { expect } from './app';

export function getChart(page) {
  return page.getByRole('slider', { name: /Forecast chart|Wetterdiagramm/ });
}

/** The point at `fraction` of the time axis, halfway down the chart. */
export async function getChartPoint(page, fraction) {
  const { x, y, width, height } = await getChart(page).boundingBox();
  return { x: x + fraction * (width - VALUE_AXIS_WIDTH), y: y + height / 2 };
}

/** Drags to `fraction` of the time axis and leaves the finger there. */
export async function dragChartTo({ app, page }, fraction) {
  await app.startTouch(await getChartPoint(page, 0.95));
  await app.moveTouch(await getChartPoint(page, fraction));
}

export async function waitForStoredForecast(page) {
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key), WEATHER_CACHE_KEY))
    .toEqual(expect.stringContaining('"forecast"'));
}
