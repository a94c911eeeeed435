import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { FakeRadarMap } from '../../dev/map/FakeRadarMap';
import { RuntimeProvider } from '../../state/RuntimeProvider';
import { startTestRuntime } from './startTestRuntime';

/** Renders the whole app at `path` on fake services. Jest's timers are fake afterwards. */
export async function renderApp({ path = '/', onCommit = () => {}, ...options } = {}) {
  const { runtime, services, updateEnvironment } = await startTestRuntime(options);
  const screenServices = { RadarMap: FakeRadarMap, ...services };
  const { getPathname } = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <RuntimeProvider services={screenServices} runtime={runtime}>
        <Profiler id="app" onRender={onCommit}>
          {children}
        </Profiler>
      </RuntimeProvider>
    ),
  });
  // Applies the state updates of promises that resolve at once, such as font loading.
  await act(async () => {});
  return {
    runtime,
    services,
    getPathname,
    updateEnvironment: (changes) => act(async () => updateEnvironment(changes)),
  };
}

/** Reports a size to the view with `testID`; the test renderer computes no layout. */
export async function fireLayout(testID, { width, height }) {
  const view = await screen.findByTestId(testID, { includeHiddenElements: true });
  fireEvent(view, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}
