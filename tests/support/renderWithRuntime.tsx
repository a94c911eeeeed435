import { jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { RuntimeProvider } from '../../state/RuntimeProvider';
import { advanceTimers } from './screenActions';
import { startTestRuntime } from './startTestRuntime';

/** Renders one component on fake services, without the router. Jest's timers are fake afterwards. */
export async function renderWithRuntime(element, options = {}) {
  jest.useFakeTimers();
  const { runtime, services } = await startTestRuntime(options);
  render(
    <RuntimeProvider services={services} runtime={runtime}>
      {element}
    </RuntimeProvider>,
  );
  await advanceTimers(0);
  return { runtime, services };
}
