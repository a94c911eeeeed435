import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DevPanel } from '../../../dev/panel/DevPanel';
import { RuntimeProvider } from '../../../state/RuntimeProvider';
import { HAMBURG } from '../../support/factories';
import { startTestRuntime } from '../../support/startTestRuntime';

async function openPanel() {
  const { runtime, services } = await startTestRuntime({ places: [HAMBURG] });
  jest.useFakeTimers();
  render(
    <RuntimeProvider services={services} runtime={runtime}>
      <DevPanel services={services} />
    </RuntimeProvider>,
  );
  fireEvent.press(screen.getByLabelText('Open dev panel'));
  return { runtime, services };
}

describe('DevPanel', () => {
  it('centres a preset on the selected place', async () => {
    const { services } = await openPanel();

    fireEvent.press(screen.getByText('Storm'));

    expect(services.environment.getState().scenario).toMatchObject({
      weather: 'storm',
      center: { lat: 53.551, lon: 9.993 },
    });
  });

  it("advances the app's clock", async () => {
    const { runtime } = await openPanel();

    fireEvent.press(screen.getByText('+6 h'));

    expect(runtime.session.getState().now).toBe(Date.parse('2027-04-11T18:15Z'));
  });

  it('takes the app offline', async () => {
    const { runtime } = await openPanel();

    fireEvent.press(screen.getByText('Network'));
    fireEvent.press(screen.getByText('Offline'));

    expect(runtime.session.getState().isOnline).toBe(false);
  });
});
