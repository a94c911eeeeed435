import { deflateSync, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { ALERT_TYPES, MAX_RULES_PER_PLACE, THRESHOLD_LIMITS } from '../../../core/alerts/rule';
import { MAX_PLACE_COUNT } from '../../../core/places/place';
import { buildWidgetSnapshot } from '../../../core/widgets/buildSnapshot';
import {
  createForecast,
  createNowcast,
  createPlace,
  createRule,
  createTestFormatter,
  createUuid,
  NOW,
} from '../../support/factories';

const MAX_APPLICATION_CONTEXT_BYTES = 262_000;
const MAX_COMPLICATION_TRANSFER_BYTES = 65_000;

/** From 0 to `max`. The values do not repeat, so they compress worse than real weather. */
function getNoise(seed, max) {
  return Math.abs(Math.sin(seed * seed)) * max;
}

function createPlaceData(placeIndex) {
  const seed = (placeIndex + 1) * 100;
  const place = createPlace({ id: createUuid(seed), name: `Place ${placeIndex}` });
  const rules = Array.from({ length: MAX_RULES_PER_PLACE }, (_, index) => {
    const type = ALERT_TYPES[index % ALERT_TYPES.length];
    return createRule({
      id: createUuid(seed + index + 1),
      placeId: place.id,
      type,
      threshold: THRESHOLD_LIMITS[type].default,
      leadMinutes: type === 'rainSoon' ? 30 : null,
    });
  });
  const hours = Array.from({ length: 80 }, (_, index) => ({
    tempC: getNoise(seed + index, 40) - 5,
    precipMm: getNoise(seed + index + 0.1, 12),
    windMs: getNoise(seed + index + 0.2, 15),
  }));
  const stepsMm = Array.from({ length: 25 }, (_, index) => getNoise(seed + index, 1));
  return {
    place,
    rules,
    weather: { forecast: createForecast(hours), nowcast: createNowcast(stepsMm) },
  };
}

/** `NSData.compressed(using: .zlib)` is deflate at level 5. */
function getPayloadByteCount(placeCount) {
  const places = Array.from({ length: placeCount }, (_, index) => createPlaceData(index));
  const json = JSON.stringify(buildWidgetSnapshot(places, createTestFormatter(), NOW));
  return deflateSync(strToU8(json), { level: 5 }).length;
}

describe('snapshot that is sent to the watch', () => {
  it('fits the application context with the most places and rules', () => {
    expect(getPayloadByteCount(MAX_PLACE_COUNT)).toBeLessThan(MAX_APPLICATION_CONTEXT_BYTES);
  });

  it('fits a complication transfer with 10 places', () => {
    expect(getPayloadByteCount(10)).toBeLessThan(MAX_COMPLICATION_TRANSFER_BYTES);
  });
});
