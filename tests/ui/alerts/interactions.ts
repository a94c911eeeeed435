import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control and applies the state updates of the sync that it starts. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
