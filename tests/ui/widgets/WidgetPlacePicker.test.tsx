import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { RuntimeProvider } from '../../../state/RuntimeProvider';
import { WidgetPlacePicker } from '../../../ui/widgets/WidgetPlacePicker';
import { GERMAN_LOCALE, HAMBURG, MUNICH, MY_LOCATION } from '../../support/factories';
import { startTestRuntime } from '../../support/startTestRuntime';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const SAVE_FAILED = 'Your choice could not be saved. Please try again.';

async function renderPicker({ selectedPlaceId = null, ...options } = {}) {
  const { runtime, services } = await startTestRuntime({ places: [MUNICH, HAMBURG], ...options });
  const handlers = { onSelect: jest.fn(async () => {}), onCancel: jest.fn() };
  render(
    <RuntimeProvider services={services} runtime={runtime}>
      <WidgetPlacePicker selectedPlaceId={selectedPlaceId} {...handlers} />
    </RuntimeProvider>,
  );
  return handlers;
}

function pressOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('the widget place picker', () => {
  it('selects a place', async () => {
    const { onSelect } = await renderPicker();
    pressOption('Hamburg');
    expect(onSelect).toHaveBeenCalledWith(HAMBURG.id);
  });

  it('selects whichever place is first', async () => {
    const { onSelect } = await renderPicker();
    pressOption('First in my list');
    expect(onSelect).toHaveBeenCalledWith(null);
  });

  it('marks the current place of the widget', async () => {
    await renderPicker({ selectedPlaceId: HAMBURG.id });
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Hamburg/);
  });

  it('hides My location while it is turned off', async () => {
    await renderPicker({ places: [MY_LOCATION, MUNICH] });
    expect(screen.queryByText('My location')).toBeNull();
  });

  it('ignores a second tap while it saves', async () => {
    const { onSelect } = await renderPicker();
    pressOption('Hamburg');
    pressOption('Munich');
    expect(onSelect).toHaveBeenCalledTimes(1);
  });

  it('reports a failed save', async () => {
    const { onSelect } = await renderPicker();
    onSelect.mockRejectedValueOnce(new Error('disk full'));
    pressOption('Hamburg');
    expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
  });

  it('accepts another attempt after a failed save', async () => {
    const { onSelect } = await renderPicker();
    onSelect.mockRejectedValueOnce(new Error('disk full'));
    pressOption('Hamburg');
    await screen.findByText(SAVE_FAILED);
    pressOption('Hamburg');
    expect(onSelect).toHaveBeenCalledTimes(2);
  });

  it('cancels on close', async () => {
    const { onCancel } = await renderPicker();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onCancel).toHaveBeenCalled();
  });

  it('adds the widget before any place exists', async () => {
    const { onSelect } = await renderPicker({ isFirstLaunch: true });
    fireEvent.press(screen.getByRole('button', { name: 'Add widget' }));
    expect(onSelect).toHaveBeenCalledWith(null);
  });

  it('has a German title', async () => {
    await renderPicker({ locale: GERMAN_LOCALE });
    expect(screen.getByRole('heading', { name: 'Ort auswählen' })).toBeOnTheScreen();
  });
});
