import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { containsPoint } from '../../../core/map/bounds';
import { MINUTE_MS, toIsoString } from '../../../core/time/duration';
import { createMemoryFrameStore } from '../../../dev/map/memoryFrameStore';
import { createOverlayLoader } from '../../../state/radar/overlayLoader';
import { PALETTES } from '../../../theme/palettes';
import { HAMBURG, NOW } from '../../support/factories';
import { createProviderClients } from '../../support/providerClients';
import {
  compressCells,
  createViewport,
  RAIN_COLORS,
  readPngChunks,
} from '../../support/radarFrames';

/** A tiny viewport keeps the frames small. */
function createRequest({ colors = RAIN_COLORS, isOnline = true, ...viewport } = {}) {
  return {
    viewport: createViewport({ width: 60, height: 60, zoom: 9, ...viewport }),
    colors,
    minRunTime: 0,
    isOnline,
  };
}

function createLoader(scenario = {}) {
  const clients = createProviderClients({ weather: 'dry', ...scenario });
  const frameStore = createMemoryFrameStore();
  const loader = createOverlayLoader(clients.brightSky, {
    ...clients,
    frameStore,
    createUuid: randomUUID,
  });
  return { ...clients, ...loader, frameStore };
}

async function createFilledLoader() {
  const loader = createLoader();
  await loader.loadOverlay(createRequest());
  loader.fetch.mockClear();
  return loader;
}

function recordStates(store) {
  const states = [];
  store.subscribe((state) => states.push(state));
  return states;
}

function getOffsets({ frames }) {
  return frames.map(({ time }) => (time - NOW) / MINUTE_MS);
}

function createFrameResponse(compressedCells, time = NOW) {
  const source = `RADARCOMP::RV::${toIsoString(NOW)}`;
  return Response.json({
    radar: [{ timestamp: toIsoString(time), source, precipitation_5: compressedCells }],
  });
}

describe('the first load', () => {
  it('ends with all 37 frames', async () => {
    const { store } = await createFilledLoader();
    expect(store.getState()).toMatchObject({ status: 'ready', frames: { length: 37 } });
  });

  it('shows the current frame before it requests the others', async () => {
    const { store, fetch, loadOverlay } = createLoader();
    const snapshots = [];
    store.subscribe((state) =>
      snapshots.push({ offsets: getOffsets(state), requestCount: fetch.mock.calls.length }),
    );
    await loadOverlay(createRequest());
    expect(snapshots).toContainEqual({ offsets: [0], requestCount: 1 });
  });

  it("renders outwards from the user's position", async () => {
    const { store, loadOverlay, setPriorityOffset } = createLoader();
    setPriorityOffset(30);
    await loadOverlay(createRequest());
    expect(getOffsets(store.getState()).slice(0, 5)).toEqual([30, 25, 35, 20, 40]);
  });

  it('is not restarted by an equal request', async () => {
    const { fetch, loadOverlay } = createLoader();
    await Promise.all([loadOverlay(createRequest()), loadOverlay(createRequest())]);
    expect(fetch).toHaveBeenCalledTimes(2);
  });

  it('is followed by a refresh when a newer run is reported meanwhile', async () => {
    const { fetch, loadOverlay } = createLoader();
    const newerRequest = { ...createRequest(), minRunTime: NOW + 5 * MINUTE_MS };
    await Promise.all([loadOverlay(createRequest()), loadOverlay(newerRequest)]);
    expect(fetch).toHaveBeenCalledTimes(4);
  });

  it('gives way to a request for another place', async () => {
    const { store, loadOverlay } = createLoader();
    await Promise.all([
      loadOverlay(createRequest()),
      loadOverlay(createRequest({ center: HAMBURG })),
    ]);
    expect(store.getState().images.map(({ bounds }) => containsPoint(bounds, HAMBURG))).toEqual(
      Array(37).fill(true),
    );
  });

  it('does not report an abort as a failure', async () => {
    const { store, loadOverlay, abortLoading } = createLoader({ radarFault: 'hanging' });
    const loading = loadOverlay(createRequest());
    abortLoading();
    await loading;
    expect(store.getState().status).toBe('loading');
  });
});

describe('a later load', () => {
  it('renders nothing while the frames are fresh', async () => {
    const { store, loadOverlay } = await createFilledLoader();
    const { images } = store.getState();
    await loadOverlay(createRequest());
    expect(store.getState().images).toEqual(images);
  });

  it('keeps every old frame until its replacement is ready after zooming out', async () => {
    const { store, loadOverlay } = await createFilledLoader();
    const states = recordStates(store);
    await loadOverlay(createRequest({ zoom: 7.5 }));
    expect(new Set(states.map(({ frames }) => frames.length))).toEqual(new Set([37]));
  });

  it('mounts at most one image more than there are frames', async () => {
    const { store, loadOverlay } = await createFilledLoader();
    const states = recordStates(store);
    await loadOverlay(createRequest({ zoom: 7.5 }));
    expect(Math.max(...states.map(({ images }) => images.length))).toBe(38);
  });

  it('drops the frames of a distant place at once', async () => {
    const { store, loadOverlay } = await createFilledLoader();
    const states = recordStates(store);
    await loadOverlay(createRequest({ center: HAMBURG }));
    expect(states[0].frames).toEqual([]);
  });

  it('changes the colours without a download', async () => {
    const { frameStore, fetch, loadOverlay } = await createFilledLoader();
    await loadOverlay(createRequest({ colors: PALETTES.dark.radarClasses }));
    const lightestColors = [...frameStore.images.values()].map((png) =>
      readPngChunks(png).PLTE.data.toString('hex', 3, 6),
    );
    expect(lightestColors).toEqual(Array(37).fill('17456e'));
    expect(fetch).not.toHaveBeenCalled();
  });

  it('keeps the 12 observed images that a new run does not change', async () => {
    const { store, clock, loadOverlay } = await createFilledLoader();
    const { images } = store.getState();
    clock.time += 5 * MINUTE_MS;
    await loadOverlay(createRequest());
    expect(store.getState().images.filter((image) => images.includes(image))).toHaveLength(12);
  });

  it('deletes the files of replaced and expired frames', async () => {
    const { frameStore, clock, loadOverlay } = await createFilledLoader();
    clock.time += 30 * MINUTE_MS;
    await loadOverlay(createRequest());
    expect(frameStore.images.size).toBe(37);
  });
});

describe('an offline load', () => {
  it('replaces a refresh that is waiting for the network', async () => {
    const { store, clock, scenario, loadOverlay } = await createFilledLoader();
    scenario.radarFault = 'hanging';
    clock.time += 5 * MINUTE_MS;
    void loadOverlay(createRequest());
    await loadOverlay(createRequest({ isOnline: false }));
    expect(store.getState().status).toBe('ready');
  });

  it('restores the cached run after a request for another area has failed', async () => {
    const { store, fetch, loadOverlay } = await createFilledLoader();
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await loadOverlay(createRequest({ center: HAMBURG, isOnline: false }));
    await loadOverlay(createRequest({ isOnline: false }));
    expect(store.getState()).toMatchObject({ status: 'ready', frames: { length: 37 } });
  });
});

describe('a failure', () => {
  it.each(['serverError', 'rateLimited', 'malformed'])(
    'of kind %s removes the overlay and its files',
    async (radarFault) => {
      const { store, frameStore, clock, scenario, loadOverlay } = await createFilledLoader();
      scenario.radarFault = radarFault;
      clock.time += 5 * MINUTE_MS;
      await loadOverlay(createRequest());
      expect(store.getState()).toEqual({ status: 'failed', runTime: NOW, frames: [], images: [] });
      expect(frameStore.images.size).toBe(0);
    },
  );

  it.each([
    ['truncated', compressCells([1, 2, 3, 4, 5, 6, 7, 8]).slice(0, 16)],
    ['oversized', compressCells(new Uint16Array(500_000))],
    ['wrongly sized', compressCells([1, 2, 3])],
  ])('results from a frame that is %s', async (_, compressedCells) => {
    const { store, fetch, loadOverlay } = createLoader();
    fetch.mockResolvedValueOnce(createFrameResponse(compressedCells));
    await loadOverlay(createRequest());
    expect(store.getState()).toEqual({ status: 'failed', runTime: 0, frames: [], images: [] });
  });

  it('results from a frame file that cannot be written', async () => {
    const { store, frameStore, loadOverlay } = createLoader();
    frameStore.writeImage = () => {
      throw new Error('no space left on device');
    };
    await loadOverlay(createRequest());
    expect(store.getState().status).toBe('failed');
  });

  it('leaves no damaged frame in the cache for the retry', async () => {
    const { store, fetch, loadOverlay } = createLoader();
    fetch
      .mockImplementationOnce(fetch.getMockImplementation())
      .mockResolvedValueOnce(createFrameResponse('AAAA', NOW + 5 * MINUTE_MS));
    await loadOverlay(createRequest());
    await loadOverlay(createRequest());
    expect(store.getState().status).toBe('ready');
  });
});
