import { createRule, HAMBURG, MUNICH, OSLO } from '../support/factories';
import { createNumberedPlaces } from '../support/placeFixtures';
import { DEVICES, expect, test } from './support/app';
import { getChart } from './support/home';
import {
  enterSearchText,
  getPlaceCards,
  getPlaceNames,
  measurePlaceCard,
  startPlaceDrag,
  swipePlace,
  waitUntilDragged,
} from './support/places';

const THREE_PLACES = { path: '/places', places: [MUNICH, HAMBURG, OSLO] };
const TWENTY_PLACES = { path: '/places', places: createNumberedPlaces(20) };

test('the order after a drag survives a relaunch', async ({ app, page }) => {
  await app.launch(THREE_PLACES);
  const target = await measurePlaceCard(page, 'Munich');
  const { x } = await startPlaceDrag({ app, page }, 'Oslo');
  await app.moveTouch({ x, y: target.centerY });
  await app.endTouch();
  await expect(getPlaceNames(page)).toHaveText(['Oslo', 'Munich', 'Hamburg']);

  await app.relaunch({ path: '/places' });
  await expect(getPlaceNames(page)).toHaveText(['Oslo', 'Munich', 'Hamburg']);
});

// With the mouse, because Chromium, unlike a phone, gives a touch to scrolling even after a long press.
test('a long press anywhere on a row starts a drag and does not open the place', async ({
  app,
  page,
}) => {
  await app.launch(THREE_PLACES);
  const start = await measurePlaceCard(page, 'Munich');
  const target = await measurePlaceCard(page, 'Hamburg');
  await page.mouse.move(start.width / 2, start.centerY);
  await page.mouse.down();
  await waitUntilDragged(page, 'Munich');
  await page.mouse.move(start.width / 2, target.centerY, { steps: 10 });
  await page.mouse.up();

  await expect(getPlaceNames(page)).toHaveText(['Hamburg', 'Munich', 'Oslo']);
  await expect(page).toHaveURL('/places');
});

test('a row held at the bottom edge scrolls to the end of 20 places', async ({ app, page }) => {
  await app.launch(TWENTY_PLACES);
  const { x } = await startPlaceDrag({ app, page }, 'Place 1');
  await app.moveTouch({ x, y: 760 });
  await expect(page.getByText('Hold to reorder, swipe to delete')).toBeInViewport();
  await app.endTouch();
  await expect(getPlaceNames(page).last()).toHaveText('Place 1');
});

test('a row held at the top edge of a scrolled list scrolls to the start', async ({
  app,
  page,
}) => {
  await app.launch(TWENTY_PLACES);
  const { x } = await startPlaceDrag({ app, page }, 'Place 18');
  await app.moveTouch({ x, y: 50 });
  await expect(page.getByRole('heading', { name: 'Places' })).toBeInViewport();
  await app.endTouch();
  await expect(getPlaceNames(page).first()).toHaveText('Place 18');
});

test('a vertical swipe on a row scrolls the list and keeps its order', async ({ app, page }) => {
  await app.launch(TWENTY_PLACES);
  const { width, centerY } = await measurePlaceCard(page, 'Place 5');
  await app.startTouch({ x: width / 2, y: centerY });
  await app.moveTouch({ x: width / 2 - 5, y: centerY - 400 });
  await app.endTouch();

  await expect(getPlaceNames(page).first()).not.toBeInViewport();
  await expect(getPlaceNames(page).nth(4)).toHaveText('Place 5');
});

test('"Undo" restores a deleted place with its position and its alert', async ({ app, page }) => {
  await app.launch({ ...THREE_PLACES, rules: [createRule({ placeId: HAMBURG.id })] });
  await swipePlace({ app, page }, 'Hamburg', 130);
  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(getPlaceNames(page)).toHaveText(['Munich', 'Oslo']);

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(getPlaceNames(page)).toHaveText(['Munich', 'Hamburg', 'Oslo']);
  await expect(getPlaceCards(page).nth(1)).toContainText('1 alert');
});

test('a 21st place is refused until another one is deleted', async ({ app, page }) => {
  await app.launch(TWENTY_PLACES);
  await page.getByRole('button', { name: 'Add a place' }).tap();
  await expect(page.getByRole('alert')).toContainText('You can keep up to 20 places');

  await swipePlace({ app, page }, 'Place 1', 300);
  await expect(getPlaceCards(page)).toHaveCount(19);
  await page.getByRole('button', { name: 'Add a place' }).tap();
  await enterSearchText(page, 'Oslo');
  await page.getByRole('button', { name: 'Oslo, Norway' }).tap();
  await expect(page.getByRole('heading', { name: 'Oslo' })).toBeVisible();
});

test('the places panel of a tablet switches to a cached forecast', async ({ app, page }) => {
  await app.launch({ device: DEVICES.tablet, places: [MUNICH, OSLO] });
  const osloRow = page.getByRole('radiogroup', { name: 'Places' }).getByRole('radio').last();
  await expect(osloRow).toContainText(/\d°/);
  await app.updateEnvironment({ scenario: { forecastFault: 'hanging' } });
  await osloRow.tap();

  await expect(page.getByRole('heading', { name: 'Oslo' })).toBeVisible();
  await expect(getChart(page)).toBeVisible();
});
