import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { PlacesPanel } from '../../../ui/places/PlacesPanel';
import { MUNICH, OSLO } from '../../support/factories';
import { renderWithRuntime } from '../../support/renderWithRuntime';

it('shows the rain sentence and temperature of a place', async () => {
  await renderWithRuntime(<PlacesPanel />, { scenario: { weather: 'rainSoon' } });
  await screen.findByText('Rain from 14:35');
  expect(screen.getByRole('radio')).toHaveTextContent(/^MunichRain from 14:35\d+°$/);
});

it('selects the pressed place', async () => {
  await renderWithRuntime(<PlacesPanel />, { places: [MUNICH, OSLO] });
  fireEvent.press(screen.getByRole('radio', { name: /Oslo/ }));
  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/^Oslo/);
});
