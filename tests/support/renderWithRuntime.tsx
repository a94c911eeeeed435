import { jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { RuntimeProvider } from '../../state/RuntimeProvider';
import { advanceTimers } from './screenActions';
import { startTestRuntime } from './startTestRuntime';

/** Renders one component on fake services, without the router. Jest's timers are fake afterwards. */
export async function renderWithRuntime(element, options = {}) {
  jest.useFakeTimers();
  const { runtime, services } = await startTestRuntime(options);
  render(
    <RuntimeProvider services={services} runtime={runtime}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        {element}
      </SafeAreaInsetsContext>
    </RuntimeProvider>,
  );
  await advanceTimers(0);
  return { runtime, services };
}
