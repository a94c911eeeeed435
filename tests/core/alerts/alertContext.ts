import {
  createForecast,
  createNowcast,
  createTestFormatter,
  MUNICH,
  NOW,
} from '../../support/factories';

/** An `AlertContext` for Munich at `NOW`. Omitted `hours` or `stepsMm` are missing data. */
export function createAlertContext({ hours = undefined, stepsMm = undefined, ...overrides } = {}) {
  const weather = {
    forecast: hours ? createForecast(hours) : null,
    nowcast: stepsMm ? createNowcast(stepsMm) : null,
  };
  return { place: MUNICH, weather, now: NOW, formatter: createTestFormatter(), ...overrides };
}
