import { getTrackFraction } from '../../../core/radar/timeline';
import { expect } from './app';

async function waitForFrames(page) {
  await expect(page.getByTestId('radar-map')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden({ timeout: 120_000 });
}

export async function waitForMap(page) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(page.getByTestId('radar-map')).toHaveAttribute('data-idle', 'true');
}

export async function waitForRadar(page) {
  // A change of colour scheme can start loading again after the first check.
  do {
    await waitForFrames(page);
    await waitForMap(page);
  } while (await page.getByRole('progressbar').isVisible());
}

/** Drags the timeline's thumb from "now" to `offsetMinutes`. */
export async function scrubTimeline(app, page, offsetMinutes) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  const getPoint = (minutes) => ({ x: x + width * getTrackFraction(minutes), y: y + height / 2 });
  await app.startTouch(getPoint(0));
  await app.moveTouch(getPoint(offsetMinutes));
  await app.endTouch();
}
