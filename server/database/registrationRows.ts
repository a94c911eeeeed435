import type { AlertRule } from '../../core/alerts/rule';
import {
  FORECAST_COORDINATE_DECIMALS,
  roundCoordinates,
  STORED_COORDINATE_DECIMALS,
  type Coordinates,
} from '../../core/places/coordinates';
import { isInRadarCoverage } from '../../core/radar/coverage';
import { findGridCell, GRID_WIDTH } from '../../core/radar/grid';
import type { Registration } from '../../core/registration/registration';

export type PlaceRow = Registration['places'][number];

export interface LocationRow extends Coordinates {
  key: string;
}

export interface RuleRow extends Omit<AlertRule, 'lastFiredAt' | 'updatedAt'> {
  locationKey: string | null;
  radarCellIndex: number | null;
}

export interface RegistrationRows {
  placeRows: PlaceRow[];
  ruleRows: RuleRow[];
  /** Distinct. */
  locationRows: LocationRow[];
}

function createLocationRow(place: PlaceRow): LocationRow {
  const { lat, lon } = roundCoordinates(place, FORECAST_COORDINATE_DECIMALS);
  return { key: `${lat},${lon}`, lat, lon };
}

function findRadarCellIndex(place: PlaceRow): number | null {
  const cell = isInRadarCoverage(place) ? findGridCell(place) : null;
  return cell && cell.row * GRID_WIDTH + cell.column;
}

function createRuleRows(place: PlaceRow, placeRules: readonly AlertRule[]): RuleRow[] {
  const locationKey = createLocationRow(place).key;
  const radarCellIndex = findRadarCellIndex(place);
  return placeRules.map(({ id, placeId, type, threshold, leadMinutes, delivery, paused }) => ({
    id,
    placeId,
    type,
    threshold,
    leadMinutes,
    delivery,
    paused,
    locationKey: !paused && type !== 'rainSoon' ? locationKey : null,
    radarCellIndex: !paused && type === 'rainSoon' ? radarCellIndex : null,
  }));
}

/** Links each unpaused rule to its weather data, so that an evaluation reads no places. */
export function createRegistrationRows({ places, rules }: Registration): RegistrationRows {
  const placeRows = places.map((place) => ({
    id: place.id,
    ...roundCoordinates(place, STORED_COORDINATE_DECIMALS),
  }));
  const ruleRows = placeRows.flatMap((place) => {
    const placeRules = rules.filter((rule) => rule.placeId === place.id);
    return createRuleRows(place, placeRules);
  });
  const usedLocationKeys = new Set(ruleRows.map((rule) => rule.locationKey));
  const locationsByKey = new Map(placeRows.map(createLocationRow).map((row) => [row.key, row]));
  const locationRows = [...locationsByKey.values()].filter(({ key }) => usedLocationKeys.has(key));
  return { placeRows, ruleRows, locationRows };
}
