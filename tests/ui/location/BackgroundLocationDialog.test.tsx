import { expect, it, jest } from '@jest/globals';
import { SYSTEM_SETTINGS_URL } from '../../../dev/services/fakeSystem';
import { BackgroundLocationDialog } from '../../../ui/location/BackgroundLocationDialog';
import { createMyLocationOptions } from '../../support/placeFixtures';
import { renderWithRuntime } from '../../support/renderWithRuntime';
import { pressButton } from '../../support/screenActions';

async function renderDialog(options = {}) {
  const onDone = jest.fn();
  const { services } = await renderWithRuntime(
    <BackgroundLocationDialog onDone={onDone} />,
    createMyLocationOptions(options),
  );
  return { services, onDone };
}

it.each([
  ['Continue', 'background'],
  ['Not now', 'foreground'],
])('finishes on "%s" with the access "%s"', async (buttonName, expectedAccess) => {
  const { services, onDone } = await renderDialog();
  await pressButton(buttonName);
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(services.environment.getState().locationPermission.access).toBe(expectedAccess);
});

it('links to the system settings when the prompt is declined', async () => {
  const { services } = await renderDialog({ acceptsPrompts: false });
  await pressButton('Continue');
  await pressButton('Open Settings');
  expect(services.system.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});
