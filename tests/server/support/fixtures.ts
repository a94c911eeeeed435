import { createRule, createUuid, MUNICH } from '../../support/factories';

export const DEVICE_ID = createUuid(901);
export const OTHER_DEVICE_ID = createUuid(902);
export const PUSH_TOKEN = 'android:first-token';
export const OTHER_PUSH_TOKEN = 'android:other-token';

/** A UTC time on 11 April 2027, or `dayOffset` days later. The tests start at 12:15. */
export function parseTime(clockTime, dayOffset = 0) {
  return Date.parse(`2027-04-${11 + dayOffset}T${clockTime}Z`);
}

export const FROST_RULE = createRule();
export const WIND_RULE = createRule({ id: createUuid(102), type: 'wind', threshold: 17 });
export const RAIN_RULE = createRule({
  id: createUuid(103),
  type: 'rainSoon',
  threshold: 0.1,
  leadMinutes: 30,
});

export const FROST_NIGHT = { from: parseTime('02:00', 1), to: parseTime('07:00', 1), tempC: -3 };
export const SHOWER = { from: parseTime('12:35'), to: parseTime('13:30'), rainMm: 0.2 };

/** `places` may be the app's places; only what the app would send is kept. */
export function createRegistration({ places = [MUNICH], ...overrides } = {}) {
  return {
    pushToken: PUSH_TOKEN,
    places: places.map(({ id, lat, lon }) => ({ id, lat, lon })),
    rules: [FROST_RULE],
    ...overrides,
  };
}

export const PAUSED_REGISTRATION = createRegistration({ rules: [{ ...FROST_RULE, paused: true }] });

export function createFrostRegistration(place, pushToken = PUSH_TOKEN) {
  const rules = [{ ...FROST_RULE, placeId: place.id }];
  return createRegistration({ pushToken, places: [place], rules });
}
