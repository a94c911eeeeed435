import { getTrackFraction } from '../../../core/radar/timeline';
import { expect } from './app';

/** Resolves when all frames are rendered and the map has drawn them. */
export async function waitForRadar(page) {
  await expect(page.getByTestId('radar-map')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden({ timeout: 90_000 });
  await waitForMap(page);
}

export async function waitForMap(page) {
  await expect(page.getByTestId('radar-map')).toHaveAttribute('data-idle', 'true');
}

/** Drags the timeline's thumb from "now" to `offsetMinutes`. */
export async function scrubTimeline(app, page, offsetMinutes) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  const getPoint = (minutes) => ({ x: x + width * getTrackFraction(minutes), y: y + height / 2 });
  await app.startTouch(getPoint(0));
  await app.moveTouch(getPoint(offsetMinutes));
  await app.endTouch();
}
