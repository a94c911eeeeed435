import { expect } from './app';

const HANDLE_CENTER_X = 22;

export function getPlaceCards(page) {
  return page.getByTestId('place-card');
}

function getPlaceCard(page, name) {
  return getPlaceCards(page).filter({ has: page.getByText(name, { exact: true }) });
}

export function getPlaceNames(page) {
  return page.getByTestId('place-name');
}

/** Waits until the rows have their weather and the card has stopped moving. */
export async function measurePlaceCard(page, name) {
  const card = getPlaceCard(page, name);
  await expect(card).toBeVisible();
  await expect(page.getByText('Loading the weather…')).toHaveCount(0);
  await card.tap({ trial: true });
  const box = await card.boundingBox();
  return { ...box, centerY: box.y + box.height / 2 };
}

/** A row that is picked up is drawn above the others. */
export async function waitUntilDragged(page, name) {
  const row = page.getByRole('listitem').filter({ has: getPlaceCard(page, name) });
  await expect(row).toHaveCSS('z-index', '1');
}

/** Touches the row's handle and leaves the finger down. Returns the touch point. */
export async function startPlaceDrag({ app, page }, name) {
  const { x, centerY } = await measurePlaceCard(page, name);
  const point = { x: x + HANDLE_CENTER_X, y: centerY };
  await app.startTouch(point);
  await waitUntilDragged(page, name);
  return point;
}

export async function swipePlace({ app, page }, name, distance) {
  const { x, width, centerY } = await measurePlaceCard(page, name);
  const startX = x + width - 20;
  await app.startTouch({ x: startX, y: centerY });
  await app.moveTouch({ x: startX - distance, y: centerY });
  await app.endTouch();
}

export async function enterSearchText(page, text) {
  await page.getByRole('searchbox').fill(text);
}
