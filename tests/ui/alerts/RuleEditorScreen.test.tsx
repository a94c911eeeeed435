import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  createPush,
  createRule,
  createUuid,
  IMPERIAL_UNITS,
  MUNICH,
  MY_LOCATION,
  OSLO,
} from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Opens the editor from the place's detail screen. */
async function renderEditor(openerName, { place = MUNICH, ...options } = {}) {
  const app = await renderApp({ path: `/place/${place.id}`, places: [place], ...options });
  await pressButton(openerName);
  return { ...app, getRules: () => app.runtime.userData.getState().rules };
}

async function renderNewRule(typeName, options = {}) {
  const app = await renderEditor('Add alert', options);
  selectOption(typeName);
  return app;
}

function renderSavedRule(overrides = {}) {
  return renderEditor(/^Frost at/, { rules: [createRule(overrides)] });
}

function getThresholdInput() {
  return screen.getByLabelText(/^Threshold in/);
}

function typeThreshold(text) {
  fireEvent.changeText(getThresholdInput(), text);
}

describe('a new rule', () => {
  it.each([
    ['Rain soon', { type: 'rainSoon', threshold: 0.1, leadMinutes: 30 }],
    ['Frost', { type: 'frost', threshold: 0, leadMinutes: null }],
    ['Heat', { type: 'heat', threshold: 30, leadMinutes: null }],
    ['Wind', { type: 'wind', threshold: 17, leadMinutes: null }],
    ['Heavy rain', { type: 'heavyRain', threshold: 10, leadMinutes: null }],
  ])('of type %s is saved with its defaults', async (typeName, expected) => {
    const { getRules } = await renderNewRule(typeName);
    await pressButton('Save alert');
    expect(getRules()).toMatchObject([expected]);
  });

  it('is saved with the chosen lead time and delivery', async () => {
    const { getRules } = await renderNewRule('Rain soon');
    selectOption('45');
    selectOption(/^Lock screen countdown/);
    await pressButton('Save alert');
    expect(getRules()).toMatchObject([{ leadMinutes: 45, delivery: 'liveActivity' }]);
  });

  it('cannot repeat an existing rule', async () => {
    await renderNewRule('Frost', { rules: [createRule({ threshold: 0 })] });
    expect(screen.getByRole('button', { name: 'You already have this alert' })).toBeDisabled();
  });

  it('cannot be rain soon outside radar coverage', async () => {
    await renderNewRule('Rain soon', { place: OSLO });
    expect(screen.getByText('Rain soon is unavailable here')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save alert' })).toBeNull();
  });

  it('is refused as the 11th of a place', async () => {
    const rules = Array.from({ length: 10 }, (_, index) =>
      createRule({ id: createUuid(110 + index) }),
    );
    await renderApp({ path: `/rule?placeId=${MUNICH.id}`, rules });
    await pressButton('Save alert');
    expect(screen.getByText(/^A place can have up to 10 alerts/)).toBeOnTheScreen();
  });

  it('is saved once when the button is pressed again during the prompt', async () => {
    const { services, getRules } = await renderNewRule('Frost');
    services.notifications.requestPermission = () => new Promise(() => {});
    await pressButton('Save alert');
    await pressButton('Save alert');
    expect(getRules()).toHaveLength(1);
  });
});

describe('threshold', () => {
  it('reopens as entered in the unit of the user', async () => {
    await renderNewRule('Frost', { settings: { units: IMPERIAL_UNITS } });
    typeThreshold('28');
    await pressButton('Save alert');
    await pressButton(/^Frost at 28/);
    expect(getThresholdInput()).toHaveDisplayValue('28');
  });

  it('has a keyboard with a minus key for frost', async () => {
    await renderNewRule('Frost');
    expect(getThresholdInput()).toHaveProp(
      'keyboardType',
      { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS],
    );
  });

  it('steps below zero', async () => {
    await renderNewRule('Frost');
    await pressButton('Decrease threshold');
    expect(getThresholdInput()).toHaveDisplayValue('−1');
  });

  it('steps from an empty field to the default', async () => {
    await renderNewRule('Heat');
    typeThreshold('');
    await pressButton('Increase threshold');
    expect(getThresholdInput()).toHaveDisplayValue('30');
  });

  it('cannot be saved outside its range', async () => {
    await renderNewRule('Wind');
    typeThreshold('200');
    expect(screen.getByText('Choose a value from 29 to 144 km/h.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save alert' })).toBeDisabled();
  });

  it('keeps its text while another type is tried', async () => {
    await renderNewRule('Wind');
    typeThreshold('75');
    selectOption('Heat');
    selectOption('Wind');
    expect(getThresholdInput()).toHaveDisplayValue('75');
  });
});

describe('preview', () => {
  it('says when the typed threshold is next reached', async () => {
    await renderNewRule('Frost', { scenario: { weather: 'frost' } });
    typeThreshold('-2');
    expect(await screen.findByText('Next reached tomorrow at 03:00, down to −3 °C.')).toBeVisible();
  });

  it.each([
    ['Frost', 'Mon'],
    ['Rain soon', '14:45'],
  ])('draws the chart of %s with the axis label %s', async (typeName, label) => {
    await renderNewRule(typeName, { scenario: { weather: 'snow' } });
    const chart = await screen.findByTestId('threshold-chart', { hidden: true });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326, height: 160 } } });
    expect(within(chart).getByText(label, { hidden: true })).toBeOnTheScreen();
  });

  it('says when there is no weather data', async () => {
    await renderNewRule('Frost', { isOnline: false });
    expect(await screen.findByText(/^No current weather data for a preview/)).toBeVisible();
  });
});

describe('permissions', () => {
  it('asks for notifications only when the rule is saved', async () => {
    const { environment } = (await renderNewRule('Frost')).services;
    expect(environment.getState().notificationPermission).toBe('undetermined');
    await pressButton('Save alert');
    expect(environment.getState().notificationPermission).toBe('granted');
  });

  it('saves and labels the rule when notifications are declined', async () => {
    await renderNewRule('Frost', { acceptsPrompts: false });
    await pressButton('Save alert');
    expect(screen.getByRole('button', { name: /^Frost at 0/ })).toHaveTextContent(
      /Notifications off$/,
    );
  });

  it('explains background location when My location gets a rule', async () => {
    await renderNewRule('Frost', {
      place: MY_LOCATION,
      settings: { myLocationEnabled: true },
      locationPermission: { access: 'foreground', isApproximate: false, areServicesEnabled: true },
    });
    await pressButton('Save alert');
    expect(screen.getByText('Take this alert with you')).toBeVisible();
  });
});

describe('a saved rule', () => {
  it('keeps its id and pause when its threshold changes', async () => {
    const { getRules } = await renderSavedRule({ paused: true });
    typeThreshold(' -4,5 ');
    await pressButton('Save alert');
    expect(getRules()).toMatchObject([{ id: createUuid(101), paused: true, threshold: -4.5 }]);
  });

  it('shows when it was last sent', async () => {
    await renderSavedRule({ lastFiredAt: '2027-04-10T03:05:00.000Z' });
    expect(screen.getByText('Last sent on 10 April at 05:05')).toBeVisible();
  });

  it('is deleted after a confirmation', async () => {
    await renderSavedRule();
    await pressButton('Delete alert');
    await pressButton('Delete');
    expect(screen.getByText('No alerts yet')).toBeVisible();
  });
});

describe('closing', () => {
  it('asks nothing without changes', async () => {
    const { getPathname } = await renderSavedRule();
    await pressButton('Close');
    expect(getPathname()).toBe(`/place/${MUNICH.id}`);
  });

  it('keeps the typed text when the user keeps editing', async () => {
    await renderSavedRule();
    typeThreshold('-7');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(getThresholdInput()).toHaveDisplayValue('-7');
  });

  it('returns to the unchanged rule when the user discards', async () => {
    await renderSavedRule();
    typeThreshold('-7');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('Frost at −2 °C or below')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('asks before the system back button discards typed text', async () => {
      await renderSavedRule();
      typeThreshold('-7');
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText('Discard your changes?')).toBeVisible();
    });
  }
});

describe('a notification tap during an edit', () => {
  async function tapPushWhileEditing() {
    const app = await renderSavedRule();
    typeThreshold('-7');
    await act(() => app.services.push.tapPush(createPush()));
    return app;
  }

  it('stays in the editor when the user keeps editing', async () => {
    await tapPushWhileEditing();
    await pressButton('Keep editing');
    expect(getThresholdInput()).toHaveDisplayValue('-7');
  });

  it('opens the forecast when the user discards', async () => {
    const { getPathname } = await tapPushWhileEditing();
    await pressButton('Discard');
    expect(getPathname()).toBe('/');
  });
});

it.each(['/rule', `/rule?placeId=${MUNICH.id}&ruleId=missing`])(
  'treats %s as an unknown link',
  async (path) => {
    await renderApp({ path });
    expect(screen.getByText('This link leads nowhere')).toBeVisible();
  },
);
