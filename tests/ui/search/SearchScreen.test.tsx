import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { FONT_FAMILIES } from '../../../theme';
import { createPlace, HAMBURG } from '../../support/factories';
import { createNumberedPlaces } from '../../support/placeFixtures';
import { renderApp } from '../../support/renderApp';
import { advanceTimers, pressButton } from '../../support/screenActions';

const DEBOUNCE_MS = 400;

async function renderSearch(options = {}) {
  const app = await renderApp({ path: '/search', places: [], ...options });
  return { ...app, searchPlaces: jest.spyOn(app.runtime.providers.geoNames, 'searchPlaces') };
}

async function typeText(text, pauseMs = DEBOUNCE_MS) {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
  await advanceTimers(pauseMs);
}

function createDelayedReply(name, delayMs) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, [createPlace({ name })]));
}

describe('typing', () => {
  it('sends nothing for one character', async () => {
    const { searchPlaces } = await renderSearch();
    await typeText(' H ');
    expect(searchPlaces).not.toHaveBeenCalled();
  });

  it('sends only the text that stands for 400 ms', async () => {
    const { searchPlaces } = await renderSearch();
    await typeText('Ha', 399);
    await typeText('Ham', 399);
    await typeText('Hamb', 400);
    expect(searchPlaces.mock.calls.map(([{ query }]) => query)).toEqual(['Hamb']);
  });

  it('shows the results for "Hamb" when the reply for "Ha" arrives after them', async () => {
    const { searchPlaces } = await renderSearch();
    searchPlaces.mockImplementationOnce(createDelayedReply('Hanover', 2000));
    await typeText('Ha');
    await typeText('Hamb');
    await advanceTimers(3000);
    expect(screen.getByText('Hamburg')).toBeVisible();
    expect(screen.queryByText('Hanover')).toBeNull();
  });

  it('keeps the earlier results until the new ones arrive', async () => {
    const { searchPlaces } = await renderSearch();
    await typeText('Ham');
    await screen.findByText('Hamm');
    searchPlaces.mockImplementationOnce(createDelayedReply('Hamburg', 2000));
    await typeText('Hamb');
    await advanceTimers(1000);
    expect(screen.getByText('Hamm')).toBeVisible();
  });

  it('shows no earlier results after the field was cleared', async () => {
    await renderSearch();
    await typeText('Ham');
    await screen.findByText('Hamburg');
    await pressButton('Clear the search');
    await typeText('Os', 0);
    expect(screen.queryByText('Hamburg')).toBeNull();
  });
});

describe('results', () => {
  it.each(['Münster', 'Muenster', ' munster '])('include Münster for "%s"', async (text) => {
    await renderSearch();
    await typeText(text);
    expect(await screen.findAllByText('Münster')).not.toHaveLength(0);
  });

  it('tell the two Frankfurts apart by their regions', async () => {
    await renderSearch();
    await typeText('Frankfurt');
    expect(await screen.findByText('Hesse, Germany')).toBeVisible();
    expect(screen.getByText('Brandenburg, Germany')).toBeVisible();
  });

  it('have the matched prefix in bold', async () => {
    await renderSearch();
    await typeText('osl');
    expect(await screen.findByText('Osl')).toHaveStyle({ fontFamily: FONT_FAMILIES.extraBold });
  });

  it('mark a saved place', async () => {
    await renderSearch({ places: [HAMBURG] });
    await typeText('Ham');
    expect(await screen.findByRole('button', { name: /Saved/ })).toHaveTextContent(/^Hamburg/);
  });

  it.each([
    ['A town or village, worldwide', 'Hamburg, Germany'],
    ['A name and its region or country', 'Hesse, Germany'],
    ['A German postcode', /^Ba.*, Germany$/],
  ])('exist for the example "%s"', async (description, expectedRegion) => {
    await renderSearch();
    fireEvent.press(screen.getByText(description));
    await advanceTimers(DEBOUNCE_MS);
    expect(await screen.findAllByText(expectedRegion)).not.toHaveLength(0);
  });

  it('give way to a message when nothing matches', async () => {
    await renderSearch();
    await typeText('Atlantiss');
    expect(await screen.findByText('No place found for “Atlantiss”')).toBeVisible();
  });
});

describe('selection', () => {
  it.each(['/', '/radar', '/places'])('opens Home for the place, starting at %s', async (path) => {
    const { getPathname } = await renderSearch({ path });
    await pressButton('Add a place');
    await typeText('Oslo');
    await pressButton(/Oslo, Norway/);
    expect(getPathname()).toBe('/');
    expect(screen.getByRole('heading', { name: 'Oslo' })).toBeVisible();
  });

  it('opens Home for My location', async () => {
    await renderSearch({ places: [HAMBURG] });
    await pressButton(/Use my location/);
    expect(await screen.findByRole('heading', { name: 'My location' })).toBeVisible();
  });

  it('stays in the search and names the limit for the 21st place', async () => {
    const { getPathname } = await renderSearch({ places: createNumberedPlaces(20) });
    await typeText('Oslo');
    await pressButton(/Oslo, Norway/);
    expect(getPathname()).toBe('/search');
    expect(screen.getByText(/You can keep up to 20 places/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('says that it needs a connection', async () => {
    await renderSearch({ isOnline: false });
    expect(await screen.findByText('Search needs a connection')).toBeVisible();
  });

  it('searches for the typed text on reconnect', async () => {
    const { updateEnvironment } = await renderSearch({ isOnline: false });
    await typeText('Oslo');
    await updateEnvironment({ isOnline: true });
    await advanceTimers(DEBOUNCE_MS);
    expect(await screen.findByText('Oslo, Norway')).toBeVisible();
  });

  it.each([
    ['serverError', 'Search is not available'],
    ['malformed', 'Search is not available'],
    ['rateLimited', 'Search is busy right now'],
  ])('reports the fault "%s" as "%s"', async (searchFault, expectedTitle) => {
    await renderSearch({ scenario: { searchFault } });
    await typeText('Oslo');
    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('repeats the search on "Retry"', async () => {
    const { updateEnvironment } = await renderSearch({ scenario: { searchFault: 'serverError' } });
    await typeText('Oslo');
    await screen.findByText('Search is not available');
    await updateEnvironment({ scenario: { searchFault: 'none' } });
    await pressButton('Retry');
    expect(await screen.findByText('Oslo, Norway')).toBeVisible();
  });
});
