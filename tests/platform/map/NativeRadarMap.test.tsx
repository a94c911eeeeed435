import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { NativeRadarMap } from '../../../platform/map/NativeRadarMap';
import { MAP_COLORS } from '../../../ui/radar/mapColors';

jest.mock('../../../platform/map/installBaseMap', () => ({
  installBaseMap: async () => 'file:///base-map',
}));

// The library's JavaScript runs unchanged, so the tests see what its native code would receive.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = { setStop: jest.fn(), onLog: () => ({ remove: () => {} }) };
  return {
    ...registry,
    getEnforcing: (name) =>
      name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name),
  };
});

// The test renderer has no native view tags, which camera commands require.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

const { setStop } = TurboModuleRegistry.getEnforcing('MLRNCameraModule');
const BOUNDS = { west: 9, south: 46, east: 14, north: 50 };
const HAMBURG_CAMERA = { center: { lat: 53.551, lon: 9.993 }, zoom: 7 };
const REGION_EVENT = { nativeEvent: { center: [9.993, 53.551], zoom: 7 } };

async function renderMap() {
  const props = {
    colors: MAP_COLORS.light,
    language: 'en',
    targetCamera: { center: { lat: 48.137, lon: 11.575 }, zoom: 6 },
    cameraAnimationMs: 180,
    marker: { lat: 48.137, lon: 11.575, label: 'Munich' },
    images: ['first', 'second'].map((id) => ({
      id,
      url: `file:///frames/${id}.png`,
      bounds: BOUNDS,
    })),
    visibleImageId: 'first',
    onCameraChange: jest.fn(),
  };
  render(<NativeRadarMap {...props} />);
  // The library mounts its native view after the first layout.
  fireEvent(await screen.findByTestId('radar-map-view'), 'layout');
  return {
    ...props,
    updateProps: (changes) => screen.rerender(<NativeRadarMap {...props} {...changes} />),
  };
}

function fireMapEvent(eventName, event) {
  fireEvent(screen.getByTestId('radar-map'), eventName, event);
}

function getNativeProps(viewName) {
  return screen.UNSAFE_getAllByType(viewName).map((view) => view.props);
}

beforeEach(() => {
  setStop.mockClear();
});

describe('content', () => {
  it('reads tiles and glyphs from local files', async () => {
    await renderMap();
    expect(JSON.parse(screen.getByTestId('radar-map').props.mapStyle)).toMatchObject({
      glyphs: 'file:///base-map/{fontstack}-{range}.pbf',
      sources: {
        geography: { url: 'pmtiles://file:///base-map/geography.pmtiles' },
        labels: { url: 'pmtiles://file:///base-map/labels.pmtiles' },
      },
    });
  });

  it('passes a frame as a file URL with its corners clockwise from the north-west', async () => {
    await renderMap();
    expect(getNativeProps('MLRNImageSource')[0]).toMatchObject({
      url: 'file:///frames/first.png',
      coordinates: [
        [9, 50],
        [14, 50],
        [14, 46],
        [9, 46],
      ],
    });
  });

  it('mounts all frames below the shorelines, borders and labels', async () => {
    await renderMap();
    expect(screen.getAllByTestId('mlrn-raster-layer').map((layer) => layer.props)).toMatchObject([
      { source: 'first', beforeId: 'land-line' },
      { source: 'second', beforeId: 'land-line' },
    ]);
  });

  it('switches frames by opacity', async () => {
    const { updateProps } = await renderMap();
    updateProps({ visibleImageId: 'second' });
    const layers = screen.getAllByTestId('mlrn-raster-layer');
    expect(layers.map(({ props }) => props.reactStyle.rasterOpacity.stylevalue.value)).toEqual([
      0, 0.88,
    ]);
  });

  it('puts the marker at the place', async () => {
    await renderMap();
    const [{ data }] = getNativeProps('MLRNGeoJSONSource');
    expect(JSON.parse(data).geometry.coordinates).toEqual([11.575, 48.137]);
  });
});

describe('camera', () => {
  it('starts at the target, within the zoom range of the base map', async () => {
    await renderMap();
    expect(getNativeProps('MLRNCamera')).toMatchObject([
      { initialViewState: { center: [11.575, 48.137], zoom: 6 }, minZoom: 3, maxZoom: 9 },
    ]);
  });

  it('moves to a target that changed while the map was loading', async () => {
    const { updateProps } = await renderMap();
    updateProps({ targetCamera: HAMBURG_CAMERA });
    fireMapEvent('didFinishLoadingStyle');
    expect(setStop.mock.calls).toEqual([
      [1, { center: [9.993, 53.551], zoom: 7, duration: 180, easing: 'ease' }],
    ]);
  });

  it('recentres on a new target object with equal values', async () => {
    const { updateProps, targetCamera } = await renderMap();
    fireMapEvent('didFinishLoadingStyle');
    updateProps({ targetCamera: { ...targetCamera } });
    expect(setStop).toHaveBeenCalledTimes(2);
  });

  it('stays where it is when the colours change', async () => {
    const { updateProps } = await renderMap();
    fireMapEvent('didFinishLoadingStyle');
    updateProps({ colors: MAP_COLORS.dark });
    fireMapEvent('didFinishLoadingStyle');
    expect(setStop).toHaveBeenCalledTimes(1);
  });

  it('is reported after a movement', async () => {
    const { onCameraChange } = await renderMap();
    fireMapEvent('didFinishLoadingStyle');
    fireMapEvent('regionDidChange', REGION_EVENT);
    expect(onCameraChange).toHaveBeenCalledWith(HAMBURG_CAMERA);
  });

  it('is not reported before the map has loaded', async () => {
    const { onCameraChange } = await renderMap();
    fireMapEvent('regionDidChange', REGION_EVENT);
    expect(onCameraChange).not.toHaveBeenCalled();
  });
});
