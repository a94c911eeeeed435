import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { containsPoint } from '../../../core/map/bounds';
import { MINUTE_MS } from '../../../core/time/duration';
import { createPlace, HAMBURG, IMPERIAL_UNITS, MUNICH, NOW, OSLO } from '../../support/factories';
import {
  finishLoading,
  getMapProps,
  getTimeline,
  pressButton,
  renderRadar,
} from './radarScreenDriver';

const AMSTERDAM = createPlace({ name: 'Amsterdam', lat: 52.374, lon: 4.89 });
const PARIS = createPlace({ name: 'Paris', lat: 48.853, lon: 2.349 });

async function panMapTo(center) {
  fireEvent(screen.getByTestId('radar-map'), 'cameraChange', { center, zoom: 9 });
  await finishLoading();
}

function countImagesAt(coordinates) {
  return getMapProps().images.filter(({ bounds }) => containsPoint(bounds, coordinates)).length;
}

it('offers to add a place when there is none', async () => {
  await renderRadar({ places: [] });
  expect(screen.getByRole('button', { name: 'Add a place' })).toBeVisible();
});

it("labels the legend in the user's unit", async () => {
  await renderRadar({ settings: { units: IMPERIAL_UNITS } });
  expect(screen.getByLabelText('Rain scale from 0.004 to 1 in/h')).toBeVisible();
});

it('opens the data sources from the credits', async () => {
  const { getPathname } = await renderRadar({ places: [OSLO] });
  fireEvent.press(screen.getByRole('link', { name: /DWD/ }));
  expect(getPathname()).toBe('/data-sources');
});

describe('the map', () => {
  it('follows the place switcher', async () => {
    await renderRadar({ places: [MUNICH, HAMBURG] });
    fireEvent.press(screen.getByRole('radio', { name: 'Hamburg' }));
    await finishLoading();
    expect(getMapProps().marker).toEqual({ lat: 53.551, lon: 9.993, label: 'Hamburg' });
    expect(countImagesAt(HAMBURG)).toBe(37);
  });

  it('gets frames for the region that the user pans to', async () => {
    await renderRadar();
    await panMapTo(HAMBURG);
    expect(countImagesAt(HAMBURG)).toBe(37);
  });

  it('returns to the place on recentre', async () => {
    await renderRadar();
    await panMapTo(HAMBURG);
    pressButton('Recentre the map');
    await finishLoading();
    expect(countImagesAt(MUNICH)).toBe(37);
  });

  it('does not move when a new run arrives', async () => {
    const { updateEnvironment } = await renderRadar();
    const { targetCamera } = getMapProps();
    await updateEnvironment({ fixedTime: NOW + 5 * MINUTE_MS });
    await finishLoading();
    expect(getMapProps().targetCamera).toBe(targetCamera);
  });

  it('requests no frames while another tab is open', async () => {
    const { updateEnvironment, getFrameRequests } = await renderRadar();
    const earlierRequests = getFrameRequests();
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await updateEnvironment({ fixedTime: NOW + 10 * MINUTE_MS });
    await finishLoading();
    expect(getFrameRequests()).toEqual(earlierRequests);
  });

  it('leaves no frame files when it is unmounted', async () => {
    const { services } = await renderRadar();
    screen.unmount();
    expect(services.frameStore.images.size).toBe(0);
  });
});

describe('outside coverage', () => {
  it.each([AMSTERDAM, PARIS])('$name has the banner and the forecast sentence', async (place) => {
    await renderRadar({ places: [place] });
    expect(screen.getByText('Radar covers Germany and neighbouring regions only')).toBeVisible();
    expect(screen.getByText('Forecast: no rain in the next hour')).toBeVisible();
  });

  it('no frames are requested while the radar area is out of view', async () => {
    const { getFrameRequests } = await renderRadar({ places: [OSLO] });
    expect(getFrameRequests()).toEqual([]);
  });

  it('"Show radar area" requests all of Germany', async () => {
    const { getFrameRequests } = await renderRadar({
      places: [OSLO],
      scenario: { radarFault: 'hanging' },
    });
    pressButton('Show radar area');
    expect(new URL(getFrameRequests()[0]).searchParams.get('bbox')).toBe('0,6,1194,1099');
  });
});

describe('without current frames', () => {
  it('the timeline is disabled while they load', async () => {
    await renderRadar({ scenario: { radarFault: 'hanging' } });
    expect(screen.getByText('Loading radar')).toBeOnTheScreen();
    expect(getTimeline()).toBeDisabled();
  });

  it('a failure leaves the map without an overlay and offers a retry', async () => {
    await renderRadar({ scenario: { radarFault: 'serverError' } });
    expect(screen.getByRole('button', { name: 'Radar unavailable, retry' })).toBeVisible();
    expect(getMapProps().images).toEqual([]);
  });

  it("a retry loads the overlay and the place's rain", async () => {
    const { updateEnvironment } = await renderRadar({ scenario: { radarFault: 'serverError' } });
    await updateEnvironment({ scenario: { radarFault: 'none' } });
    pressButton('Radar unavailable, retry');
    await finishLoading();
    expect(getTimeline()).toHaveAccessibilityValue({ text: 'now, 14:15 · observed, No rain' });
  });

  it('a reconnect loads the overlay', async () => {
    const { updateEnvironment } = await renderRadar({ isOnline: false });
    await updateEnvironment({ isOnline: true });
    await finishLoading();
    expect(countImagesAt(MUNICH)).toBe(37);
  });

  it('a run that is 65 min old shows its age', async () => {
    await renderRadar({ scenario: { radarDelayMinutes: 65 } });
    expect(screen.getByText('The radar is delayed')).toBeVisible();
  });

  it('a delayed run shows its age for a place outside coverage too', async () => {
    await renderRadar({ places: [OSLO], scenario: { radarDelayMinutes: 25 } });
    await panMapTo(HAMBURG);
    expect(screen.getByText('Updated 25 min ago')).toBeVisible();
  });
});

describe('offline after loading', () => {
  async function renderOfflineRadar(elapsedMinutes) {
    const app = await renderRadar();
    await app.updateEnvironment({ isOnline: false });
    await app.updateEnvironment({ fixedTime: NOW + elapsedMinutes * MINUTE_MS });
    await finishLoading();
    return app;
  }

  it('the frames stay on the map', async () => {
    await renderOfflineRadar(42);
    expect(countImagesAt(MUNICH)).toBe(37);
  });

  it('a banner shows their age', async () => {
    await renderOfflineRadar(42);
    expect(screen.getByText('Updated 42 min ago')).toBeVisible();
  });

  it('the frame of now is labelled as a forecast', async () => {
    await renderOfflineRadar(42);
    expect(screen.getByText('14:55 · forecast')).toBeVisible();
  });

  it('a reconnect replaces it with an observation', async () => {
    const { updateEnvironment } = await renderOfflineRadar(42);
    await updateEnvironment({ isOnline: true });
    await finishLoading();
    expect(screen.getByText('14:55 · observed')).toBeVisible();
  });

  it('the radar is unavailable once the last frame has passed', async () => {
    await renderOfflineRadar(125);
    expect(screen.getByRole('button', { name: 'Radar unavailable, retry' })).toBeVisible();
  });
});
