import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HOUR_MS } from '../../../core/time/duration';
import { prefetchPlaceWeather } from '../../../state/weather/placeWeather';
import { createRule, HAMBURG, MUNICH, MY_LOCATION, NOW, OSLO } from '../../support/factories';
import { createForecastOptions } from '../../support/forecastResponse';
import { createMyLocationOptions, createNumberedPlaces } from '../../support/placeFixtures';
import { fireLayout, renderApp } from '../../support/renderApp';
import { advanceTimers, pressButton } from '../../support/screenActions';

const ANIMATION_MS = 500;

async function renderPlaces(options = {}) {
  const app = await renderApp({ path: '/places', places: [MUNICH, HAMBURG, OSLO], ...options });
  await fireLayout('place-list', { width: 358, height: 330 });
  await advanceTimers(ANIMATION_MS);
  return app;
}

async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTimers(ANIMATION_MS);
}

function getPlaceNames() {
  return screen.getAllByTestId('place-name').map(({ props }) => props.children);
}

function getCard(name) {
  return screen.getAllByTestId('place-card')[getPlaceNames().indexOf(name)];
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTimers(ANIMATION_MS);
}

function dragRow(place, distance, finalState = State.END) {
  return fireGesture(`drag-${place.id}`, [
    { state: State.ACTIVE, absoluteY: 400 },
    { state: State.ACTIVE, absoluteY: 400 + distance },
    { state: finalState },
  ]);
}

function swipeRow(place, distance) {
  return fireGesture(`swipe-${place.id}`, [{ translationX: -distance, velocityX: 0 }]);
}

function fireAccessibilityAction(name, actionName) {
  fireEvent(getCard(name), 'accessibilityAction', { nativeEvent: { actionName } });
  return advanceTimers(ANIMATION_MS);
}

describe('a row', () => {
  it('shows the temperature, the rain sentence and the alert count', async () => {
    await renderPlaces({ rules: [createRule()], scenario: { weather: 'rainSoon' } });
    expect(getCard('Munich')).toHaveTextContent(/^MunichRain from 14:35\d+°1 alert/);
  });

  it('shows a name with markup literally', async () => {
    await renderPlaces({ places: [{ ...MUNICH, name: '<b>{{time}} & "Oma"</b> 🌧' }] });
    expect(getPlaceNames()).toEqual(['<b>{{time}} & "Oma"</b> 🌧']);
  });

  it('says that it has no data when offline without a cache', async () => {
    await renderPlaces({ places: [MUNICH], isOnline: false });
    expect(screen.getByText('No weather data right now')).toBeVisible();
  });

  it('opens Place Detail', async () => {
    const { getPathname } = await renderPlaces();
    await pressButton(/Hamburg/);
    expect(getPathname()).toBe(`/place/${HAMBURG.id}`);
  });
});

it('repeats no cached request when it opens with 20 places', async () => {
  const places = createNumberedPlaces(20);
  const { runtime, services } = await renderApp({ path: '/settings', places });
  await act(() => Promise.all(places.map((place) => prefetchPlaceWeather(runtime, place))));
  services.requestedUrls.length = 0;
  await openTab('Places');
  expect(screen.getAllByText(/\d°$/)).toHaveLength(20);
  expect(services.requestedUrls).toEqual([]);
});

it('opens Search once after a double tap on "+"', async () => {
  const { getPathname } = await renderPlaces();
  const addButton = screen.getByRole('button', { name: 'Add a place' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await pressButton('Close');
  expect(getPathname()).toBe('/places');
});

describe('behind another tab', () => {
  async function hidePlacesForOneHour() {
    const app = await renderPlaces({ places: [MUNICH], scenario: { weather: 'rainSoon' } });
    await openTab('Settings');
    app.services.requestedUrls.length = 0;
    await app.updateEnvironment({ fixedTime: NOW + HOUR_MS });
    await advanceTimers(ANIMATION_MS);
    return app;
  }

  it('requests no weather', async () => {
    const { services } = await hidePlacesForOneHour();
    expect(services.requestedUrls).toEqual([]);
  });

  it('does not render its rows when the clock advances', async () => {
    await hidePlacesForOneHour();
    expect(screen.getByText('Rain from 14:35', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('updates its rows when it is shown again', async () => {
    await hidePlacesForOneHour();
    await openTab('Places');
    expect(screen.getByText('Rain until 15:35')).toBeVisible();
  });
});

describe('a change of units in another tab', () => {
  async function switchToFahrenheit() {
    await renderPlaces({ ...createForecastOptions(), places: [MUNICH] });
    await openTab('Settings');
    fireEvent.press(screen.getByRole('radio', { name: '°F' }));
  }

  it('renders no row', async () => {
    await switchToFahrenheit();
    expect(screen.getByText('10°', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('applies when the list is shown again', async () => {
    await switchToFahrenheit();
    await openTab('Places');
    expect(screen.getByText('50°')).toBeVisible();
  });
});

describe('dragging', () => {
  it('moves a row to where it is dropped', async () => {
    await renderPlaces();
    await dragRow(MUNICH, 120);
    expect(getPlaceNames()).toEqual(['Hamburg', 'Munich', 'Oslo']);
  });

  it('keeps the order when the system cancels the gesture', async () => {
    await renderPlaces();
    await dragRow(MUNICH, 120, State.CANCELLED);
    expect(getPlaceNames()).toEqual(['Munich', 'Hamburg', 'Oslo']);
  });

  it('stops below My location', async () => {
    await renderPlaces(createMyLocationOptions({ places: [MUNICH, OSLO] }));
    await dragRow(OSLO, -300);
    expect(getPlaceNames()).toEqual(['My location', 'Oslo', 'Munich']);
  });

  it('gives haptic feedback for the pick-up and for a passed row', async () => {
    const haptics = { playImpact: jest.fn(), playSelection: jest.fn() };
    await renderPlaces({ serviceOverrides: { haptics } });
    await dragRow(MUNICH, 120);
    expect(haptics.playImpact).toHaveBeenCalledTimes(1);
    expect(haptics.playSelection).toHaveBeenCalledTimes(1);
  });
});

describe('swiping', () => {
  it('reveals a button that deletes the place', async () => {
    await renderPlaces();
    await swipeRow(HAMBURG, 100);
    await pressButton('Delete');
    await advanceTimers(ANIMATION_MS);
    expect(getPlaceNames()).toEqual(['Munich', 'Oslo']);
  });

  it('across the whole row deletes the place', async () => {
    await renderPlaces();
    await swipeRow(HAMBURG, 300);
    expect(getPlaceNames()).toEqual(['Munich', 'Oslo']);
  });

  it('can be undone after deleting the last place', async () => {
    await renderPlaces({ places: [MUNICH] });
    await swipeRow(MUNICH, 300);
    await pressButton('Undo');
    expect(getPlaceNames()).toEqual(['Munich']);
  });

  it('can be undone while the forecast service fails', async () => {
    const { updateEnvironment } = await renderApp({ places: [MUNICH, HAMBURG] });
    await openTab('Places');
    await updateEnvironment({
      fixedTime: NOW + HOUR_MS,
      scenario: { forecastFault: 'serverError' },
    });
    await swipeRow(MUNICH, 300);
    await pressButton('Undo');
    expect(getPlaceNames()).toEqual(['Munich', 'Hamburg']);
  });

  it('is closed by a press on any row, which opens nothing', async () => {
    const { getPathname } = await renderPlaces();
    await swipeRow(HAMBURG, 100);
    await pressButton(/Oslo/);
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    expect(getPathname()).toBe('/places');
  });

  it('turns My location off and keeps its rules', async () => {
    const rules = [createRule({ placeId: MY_LOCATION.id })];
    const { runtime } = await renderPlaces(createMyLocationOptions({ places: [MUNICH], rules }));
    await swipeRow(MY_LOCATION, 300);
    expect(getPlaceNames()).toEqual(['Munich']);
    expect(runtime.userData.getState().rules).toEqual(rules);
  });

  it('can be undone for My location without a new fix', async () => {
    await renderPlaces(createMyLocationOptions({ position: null }));
    await swipeRow(MY_LOCATION, 300);
    await pressButton('Undo');
    expect(getPlaceNames()).toEqual(['My location']);
  });
});

describe('with a screen reader', () => {
  it.each([
    ['moveUp', ['Hamburg', 'Munich', 'Oslo']],
    ['moveDown', ['Munich', 'Oslo', 'Hamburg']],
    ['remove', ['Munich', 'Oslo']],
  ])('the action "%s" on Hamburg gives %j', async (actionName, expectedNames) => {
    await renderPlaces();
    await fireAccessibilityAction('Hamburg', actionName);
    expect(getPlaceNames()).toEqual(expectedNames);
  });

  it.each([
    ['My location', ['Turn off']],
    ['Munich', ['Move down', 'Delete']],
    ['Oslo', ['Move up', 'Delete']],
  ])('%s offers %j', async (name, expectedLabels) => {
    await renderPlaces(createMyLocationOptions({ places: [MUNICH, OSLO] }));
    expect(getCard(name).props.accessibilityActions.map(({ label }) => label)).toEqual(
      expectedLabels,
    );
  });
});

describe('without location access', () => {
  it('replaces My location with a hint that links to the system settings', async () => {
    await renderPlaces(createMyLocationOptions({ access: 'denied', places: [MUNICH] }));
    expect(getPlaceNames()).toEqual(['Munich']);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  it('asks again from the hint after a one-time permission has expired', async () => {
    await renderPlaces(createMyLocationOptions({ access: 'undetermined', places: [MUNICH] }));
    await pressButton('Allow');
    expect(getPlaceNames()).toEqual(['My location', 'Munich']);
  });

  it('lets the user dismiss the hint', async () => {
    await renderPlaces(createMyLocationOptions({ access: 'denied', places: [MUNICH] }));
    await pressButton('Dismiss');
    expect(screen.queryByText('Location access is off')).toBeNull();
  });
});
