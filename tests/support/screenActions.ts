import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Also applies the state updates of the promises that the press starts. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTimers(0);
}

/** Leaves the app, applies `changes` and comes back, like a visit to the system settings. */
export async function returnToApp({ updateEnvironment }, changes) {
  await updateEnvironment({ isForeground: false });
  await updateEnvironment(changes);
  await updateEnvironment({ isForeground: true });
}
