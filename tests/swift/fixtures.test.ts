// The XCTest cases read these files. After an intended change, run `npx vitest run tests/swift -u`
// and then `swift test`.
import { describe, expect, it } from 'vitest';
import { formatAlertNotification } from '../../core/alerts/notificationText';
import { buildWidgetSnapshot } from '../../core/widgets/buildSnapshot';
import { createRelayMessage } from '../../server/push/relayMessage';
import {
  createForecast,
  createNowcast,
  createPush,
  createRule,
  createTestFormatter,
  createUuid,
  HAMBURG,
  MUNICH,
  NOW,
} from '../support/factories';
import { PUSH_CASES, RAIN_STEPS_MM } from './pushCases';

const NO_WEATHER = { forecast: null, nowcast: null };

/** Hourly from Sunday 14:00. It is −2 °C or colder from 03:00 to 06:00 on Monday. */
const TEMPERATURES_C = [
  17, 16, 15, 14, 12, 10, 8, 6, 4, 3, 2, 0, -1, -2, -3, -2, -1, 1, 3, 6, 8, 10, 12, 13, 14, 13, 12,
];

function buildSnapshot() {
  const hours = TEMPERATURES_C.map((tempC, index) => ({ tempC, precipMm: index === 4 ? 1.25 : 0 }));
  const munich = {
    place: MUNICH,
    rules: [
      createRule({ type: 'frost', threshold: -2 }),
      createRule({ id: createUuid(102), type: 'rainSoon', threshold: 0.1, leadMinutes: 30 }),
    ],
    weather: { forecast: createForecast(hours), nowcast: createNowcast(RAIN_STEPS_MM) },
  };
  const hamburg = { place: HAMBURG, rules: [], weather: NO_WEATHER };
  return buildWidgetSnapshot([munich, hamburg], createTestFormatter(), NOW);
}

/** What the server sends, what the app publishes, and the text that the app itself would write. */
function buildPushFixture({ push: pushOverrides, place = MUNICH, ...formatterOptions }) {
  const push = createPush({ placeId: place.id, ...pushOverrides });
  const formatter = createTestFormatter(formatterOptions);
  const rules = [createRule({ placeId: place.id, type: push.type })];
  const token = { platform: 'ios', value: 'token' };
  const notification = createRelayMessage(token, push, 'app.nieselo');
  const activityStart = createRelayMessage(token, { ...push, action: 'start' }, 'app.nieselo');
  return {
    userInfo: notification.data,
    attributes: activityStart.data.aps.attributes,
    contentState: activityStart.data.aps['content-state'],
    snapshot: buildWidgetSnapshot([{ place, rules, weather: NO_WEATHER }], formatter, NOW),
    appText: formatAlertNotification(push, place, formatter),
  };
}

function expectFixture(name, value) {
  return expect(`${JSON.stringify(value)}\n`).toMatchFileSnapshot(`fixtures/${name}.json`);
}

describe('fixtures of the Swift tests', () => {
  it('match the snapshot with places', async () => {
    await expectFixture('snapshot', buildSnapshot());
  });

  it('match the snapshot without places', async () => {
    await expectFixture('emptySnapshot', buildWidgetSnapshot([], createTestFormatter(), NOW));
  });

  it.each(Object.entries(PUSH_CASES))('match the push %s', async (name, pushCase) => {
    await expectFixture(`pushes/${name}`, buildPushFixture(pushCase));
  });
});
