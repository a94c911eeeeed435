import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { USER_DATA_KEY } from '../../../state/userData/userData';
import { NOW } from '../../support/factories';
import { startTestRuntime } from '../../support/startTestRuntime';
import version1Document from './userData.v1.json';

const VERSION_1_TEXT = JSON.stringify(version1Document);

function startWithStoredText(text) {
  return startTestRuntime({ isOnline: false, storedItems: { [USER_DATA_KEY]: text } });
}

it('opens version 1 of the stored data whole', async () => {
  const { runtime } = await startWithStoredText(VERSION_1_TEXT);
  expect(runtime.userData.getState()).toEqual(version1Document.state);
});

it('either opens damaged data with all its places or keeps an exact copy', async () => {
  const damagedText = fc
    .tuple(fc.nat(VERSION_1_TEXT.length), fc.nat(20), fc.string())
    .map(
      ([index, length, text]) =>
        VERSION_1_TEXT.slice(0, index) + text + VERSION_1_TEXT.slice(index + length),
    );

  await fc.assert(
    fc.asyncProperty(damagedText, async (text) => {
      const { runtime, services } = await startWithStoredText(text);
      if (runtime.session.getState().hasDamagedData) {
        expect(await services.storage.getItem(`${USER_DATA_KEY}.invalid.${NOW}`)).toBe(text);
      } else {
        expect(runtime.userData.getState().places).toHaveLength(2);
      }
    }),
    { seed: 1 },
  );
});
