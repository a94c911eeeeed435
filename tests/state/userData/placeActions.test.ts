import { describe, expect, it } from 'vitest';
import { deletePlace } from '../../../state/userData/deletePlace';
import { renamePlace, reorderPlaces, savePlace } from '../../../state/userData/placeActions';
import { selectCurrentPlace, selectVisiblePlaces } from '../../../state/userData/userData';
import { createRule, HAMBURG, MUNICH, MY_LOCATION, OSLO } from '../../support/factories';
import { createMyLocationOptions, createNumberedPlaces } from '../../support/placeFixtures';
import { startTestRuntime } from '../../support/startTestRuntime';

const LITERAL_NAME = '<b>{{time}} & "Oma"</b> 🌧';
const LIMIT_MESSAGE = 'You can keep up to 20 places. Delete one to add another.';

function getPlaceNames({ userData }) {
  return selectVisiblePlaces(userData.getState()).map(({ name }) => name);
}

function getToast({ session }) {
  return session.getState().toast;
}

describe('savePlace', () => {
  it('appends the place', async () => {
    const { runtime } = await startTestRuntime({ places: [OSLO] });
    savePlace(runtime, HAMBURG);
    expect(getPlaceNames(runtime)).toEqual(['Oslo', 'Hamburg']);
  });

  it('selects a saved place instead of adding it again', async () => {
    const { runtime } = await startTestRuntime({ places: [MUNICH, HAMBURG] });
    savePlace(runtime, HAMBURG);
    expect(getPlaceNames(runtime)).toEqual(['Munich', 'Hamburg']);
    expect(selectCurrentPlace(runtime.userData.getState()).name).toBe('Hamburg');
  });

  it('names the limit for the 21st place', async () => {
    const { runtime } = await startTestRuntime({ places: createNumberedPlaces(20) });
    expect(savePlace(runtime, HAMBURG)).toBeNull();
    expect(getToast(runtime).message).toBe(LIMIT_MESSAGE);
  });

  it('counts My location towards the limit', async () => {
    const options = createMyLocationOptions({ places: createNumberedPlaces(19) });
    const { runtime } = await startTestRuntime(options);
    expect(savePlace(runtime, HAMBURG)).toBeNull();
  });
});

describe('renamePlace', () => {
  it('stores the trimmed name literally', async () => {
    const { runtime } = await startTestRuntime();
    renamePlace(runtime, MUNICH.id, ` ${LITERAL_NAME} `);
    expect(getPlaceNames(runtime)).toEqual([LITERAL_NAME]);
  });

  it('ignores an empty name', async () => {
    const { runtime } = await startTestRuntime();
    renamePlace(runtime, MUNICH.id, '  ');
    expect(getPlaceNames(runtime)).toEqual(['Munich']);
  });
});

describe('reorderPlaces', () => {
  it('keeps My location first', async () => {
    const { runtime } = await startTestRuntime(createMyLocationOptions({ places: [MUNICH, OSLO] }));
    reorderPlaces(runtime, [OSLO.id, MUNICH.id, MY_LOCATION.id]);
    expect(getPlaceNames(runtime)).toEqual(['', 'Oslo', 'Munich']);
  });
});

describe('deletePlace', () => {
  it('quotes the name literally', async () => {
    const place = { ...MUNICH, name: LITERAL_NAME };
    const { runtime } = await startTestRuntime({ places: [place] });
    deletePlace(runtime, place);
    expect(getToast(runtime).message).toBe('<b>{{time}} & "Oma"</b> 🌧 deleted');
  });

  it('restores the position in the list on undo', async () => {
    const { runtime } = await startTestRuntime({ places: [MUNICH, HAMBURG, OSLO] });
    deletePlace(runtime, HAMBURG);
    getToast(runtime).action.onPress();
    expect(getPlaceNames(runtime)).toEqual(['Munich', 'Hamburg', 'Oslo']);
  });

  it('restores the rules on undo', async () => {
    const { runtime } = await startTestRuntime({ rules: [createRule()] });
    deletePlace(runtime, MUNICH);
    getToast(runtime).action.onPress();
    expect(runtime.userData.getState().rules).toEqual([createRule()]);
  });

  it('leaves no duplicate on undo when the place was saved again', async () => {
    const { runtime } = await startTestRuntime();
    deletePlace(runtime, MUNICH);
    savePlace(runtime, MUNICH);
    getToast(runtime).action.onPress();
    expect(runtime.userData.getState().places).toEqual([MUNICH]);
  });

  it('does not exceed the limit on undo', async () => {
    const places = createNumberedPlaces(20);
    const { runtime } = await startTestRuntime({ places });
    deletePlace(runtime, places[0]);
    savePlace(runtime, HAMBURG);
    getToast(runtime).action.onPress();
    expect(getPlaceNames(runtime)).toHaveLength(20);
  });
});
