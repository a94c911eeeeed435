import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '../../../dev/services/fakeSystem';
import { createRule, createUuid, MUNICH, MY_LOCATION, OSLO } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { advanceTimers, pressButton, returnToApp } from '../../support/screenActions';

const FROST_RULE = createRule();
const HEAT_RULE = createRule({ id: createUuid(102), type: 'heat', threshold: 30 });
const MY_LOCATION_OPTIONS = {
  place: MY_LOCATION,
  rules: [createRule({ placeId: MY_LOCATION.id })],
  settings: { myLocationEnabled: true },
  locationPermission: { access: 'foreground', isApproximate: false, areServicesEnabled: true },
};

function renderDetail({ place = MUNICH, ...options } = {}) {
  return renderApp({
    path: `/place/${place.id}`,
    places: [place],
    rules: [FROST_RULE],
    notificationPermission: 'granted',
    ...options,
  });
}

function getRuleRow(name = /^Frost at/) {
  return screen.getByRole('button', { name });
}

async function pauseFrostRule() {
  await act(async () => fireEvent(screen.getByLabelText(/^Frost at/), 'valueChange', false));
}

async function typeName(text) {
  await pressButton('Rename Munich');
  fireEvent.changeText(screen.getByLabelText('Name'), text);
}

describe('name', () => {
  it('shows a new name literally', async () => {
    await renderDetail();
    await typeName(' <b>{{time}} & "Oma"</b> 🌧 ');
    await pressButton('Save name');
    expect(screen.getByRole('heading', { name: '<b>{{time}} & "Oma"</b> 🌧' })).toBeVisible();
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('shows an error for the name %j', async (name, message) => {
    await renderDetail();
    await typeName(name);
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    expect(screen.getByText(message)).toBeVisible();
  });

  it('keeps the name when the edit is cancelled', async () => {
    await renderDetail();
    await typeName('Allotment');
    await pressButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Munich' })).toBeVisible();
  });

  it('asks before leaving with an unsaved name', async () => {
    await renderDetail();
    await typeName('Allotment');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('rules', () => {
  it('explains alerts while there are none', async () => {
    await renderDetail({ rules: [] });
    expect(screen.getByText('No alerts yet')).toBeVisible();
  });

  it('shows the live status of a rule', async () => {
    await renderDetail({ scenario: { weather: 'frost' } });
    expect(await screen.findByText('Down to −3 °C, Mon 03:00')).toBeVisible();
  });

  it('pauses a rule with its switch', async () => {
    await renderDetail();
    await pauseFrostRule();
    expect(getRuleRow()).toHaveTextContent(/Paused$/);
  });

  it('says that rain soon is unavailable outside radar coverage', async () => {
    const rule = createRule({
      placeId: OSLO.id,
      type: 'rainSoon',
      threshold: 0.1,
      leadMinutes: 30,
    });
    await renderDetail({ place: OSLO, rules: [rule] });
    expect(screen.getByText('Unavailable here: no radar coverage')).toBeVisible();
  });

  it('names the limit in place of an 11th rule', async () => {
    const rules = Array.from({ length: 10 }, (_, index) =>
      createRule({ id: createUuid(110 + index) }),
    );
    await renderDetail({ rules });
    expect(screen.getByText(/^A place can have up to 10 alerts/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add alert' })).toBeDisabled();
  });
});

describe('notifications off', () => {
  it('labels a rule while the permission is denied', async () => {
    await renderDetail({ notificationPermission: 'denied' });
    expect(getRuleRow()).toHaveTextContent(/Notifications off$/);
  });

  it('leads to the system settings after a denial', async () => {
    const { services } = await renderDetail({ notificationPermission: 'denied' });
    await pressButton('Turn on');
    expect(services.system.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  it('prompts while the permission is undetermined', async () => {
    await renderDetail({ notificationPermission: 'undetermined' });
    await pressButton('Turn on');
    expect(screen.queryAllByText('Notifications off')).toHaveLength(0);
  });

  it('labels only the rule whose Android channel is turned off', async () => {
    const app = await renderDetail({ rules: [FROST_RULE, HEAT_RULE] });
    app.services.notifications.blockedTypes.add('frost');
    await returnToApp(app, {});
    expect(getRuleRow()).toHaveTextContent(/Notifications off/);
    expect(getRuleRow(/^Heat at/)).not.toHaveTextContent(/Notifications off/);
  });

  it('says so when the device has no push service', async () => {
    const app = await renderDetail();
    app.services.push.register = async () => null;
    await returnToApp(app, {});
    expect(screen.getByText('This device cannot receive push messages.')).toBeVisible();
  });
});

describe('not synced', () => {
  it('labels only the rule whose change the server has not confirmed', async () => {
    const { updateEnvironment } = await renderDetail({ rules: [FROST_RULE, HEAT_RULE] });
    await updateEnvironment({ isOnline: false });
    await pauseFrostRule();
    expect(getRuleRow()).toHaveTextContent(/Not synced yet/);
    expect(getRuleRow(/^Heat at/)).not.toHaveTextContent(/Not synced yet/);
  });

  it('labels a rule once the server has taken a second', async () => {
    const { updateEnvironment } = await renderDetail();
    await updateEnvironment({ serverFault: 'hanging' });
    await pauseFrostRule();
    expect(getRuleRow()).not.toHaveTextContent(/Not synced yet/);
    await advanceTimers(1000);
    expect(getRuleRow()).toHaveTextContent(/Not synced yet/);
  });

  it('labels a rule while the server lacks the push token', async () => {
    const app = await renderDetail({ notificationPermission: 'denied' });
    app.services.push.register = () => new Promise(() => {});
    await returnToApp(app, { notificationPermission: 'granted' });
    expect(getRuleRow()).toHaveTextContent(/Not synced yet/);
  });

  it('removes the label after a successful retry', async () => {
    const { updateEnvironment } = await renderDetail({ serverFault: 'serverError' });
    await updateEnvironment({ serverFault: 'none' });
    await pressButton('Retry');
    expect(screen.queryAllByText('Not synced yet')).toHaveLength(0);
  });
});

describe('deletion', () => {
  it('names the number of alerts in its question', async () => {
    await renderDetail({ rules: [FROST_RULE, HEAT_RULE] });
    await pressButton('Delete place');
    expect(screen.getByText('Its 2 alerts are deleted too.')).toBeVisible();
  });

  it('keeps the place when the question is cancelled', async () => {
    const { runtime } = await renderDetail();
    await pressButton('Delete place');
    await pressButton('Cancel');
    expect(runtime.userData.getState().places).toEqual([MUNICH]);
  });

  it('deletes the place and its rules', async () => {
    const { runtime } = await renderDetail();
    await pressButton('Delete place');
    await pressButton('Delete');
    expect(runtime.userData.getState()).toMatchObject({ places: [], rules: [] });
  });
});

describe('My location', () => {
  it('says that its alerts do not follow without background access', async () => {
    await renderDetail(MY_LOCATION_OPTIONS);
    expect(screen.getByText('Not following you')).toBeVisible();
  });

  it('is turned off with its rules kept', async () => {
    const { runtime } = await renderDetail(MY_LOCATION_OPTIONS);
    await pressButton('Turn off My location');
    await pressButton('Turn off');
    expect(runtime.userData.getState()).toMatchObject({
      settings: { myLocationEnabled: false },
      rules: MY_LOCATION_OPTIONS.rules,
    });
  });
});

it('treats an unknown place id as an unknown link', async () => {
  await renderApp({ path: `/place/${createUuid(999)}` });
  expect(screen.getByText('This link leads nowhere')).toBeVisible();
});
