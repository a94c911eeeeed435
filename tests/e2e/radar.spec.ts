import { OSLO } from '../support/factories';
import { expect, test } from './support/app';
import { scrubTimeline, waitForRadar } from './support/radar';

/** Resolves, once recording has started, to a handle of the growing list of timeline values. */
function recordValueTexts(page) {
  return page.getByRole('slider').evaluateHandle((slider) => {
    const valueTexts = [];
    const observer = new MutationObserver(() => valueTexts.push(slider.ariaValueText));
    observer.observe(slider, { attributeFilter: ['aria-valuetext'] });
    return valueTexts;
  });
}

function parseOffsetMinutes(valueText) {
  return valueText.startsWith('now') ? 0 : parseInt(valueText.replace('−', '-'));
}

function getRequestedCrops(page) {
  return page.evaluate(() => [
    ...new Set(
      globalThis.nieseloDev.services.requestedUrls.flatMap((url) =>
        new URL(url).searchParams.getAll('bbox'),
      ),
    ),
  ]);
}

test.slow();

test.describe('a place within radar coverage', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ path: '/radar', scenario: { weather: 'rainSoon' } });
    await waitForRadar(page);
  });

  test('check 6: playback advances from −60 to +120 min and loops', async ({ page }) => {
    const valueTexts = await recordValueTexts(page);
    await page.getByRole('button', { name: 'Play' }).tap();
    await page.waitForFunction((texts) => texts.length >= 39, valueTexts, { timeout: 180_000 });
    const offsets = (await valueTexts.jsonValue()).slice(0, 39).map(parseOffsetMinutes);
    const fullLoop = Array.from({ length: 37 }, (_, index) => -60 + 5 * index);
    expect(offsets).toEqual([...fullLoop, -60, -55]);
  });

  test('check 6: scrubbing to +30 shows "+30 min"', async ({ app, page }) => {
    await scrubTimeline(app, page, 30);
    await expect(page.getByText('+30 min')).toBeVisible();
    await expect(page.getByText('14:45 · forecast')).toBeVisible();
  });

  test('dragging the map requests another crop', async ({ app, page }) => {
    await app.startTouch({ x: 60, y: 200 });
    await app.moveTouch({ x: 260, y: 400 });
    await app.endTouch();
    await expect.poll(() => getRequestedCrops(page)).toHaveLength(2);
  });
});

test('check 7: a place outside coverage shows the coverage banner', async ({ app, page }) => {
  await app.launch({ places: [OSLO] });
  await app.openTab('Radar');
  await waitForRadar(page);
  await expect(page.getByText('Radar covers Germany and neighbouring regions only')).toBeVisible();
});
