import { clamp, roundToDecimals } from '../math';
import { convertFromSi, UNIT_DEFINITIONS, type UnitDefinition, type Units } from '../units/units';
import { THRESHOLD_LIMITS, type AlertType, type Limits } from './rule';

/** Rounding to this many decimals removes the floating-point error of a conversion or division. */
const EXACT_DECIMALS = 6;

interface ThresholdFormat {
  /** Its `decimals` apply to weather values. */
  unit: UnitDefinition;
  /** The most decimals that a threshold can have. */
  inputDecimals: number;
  /** Shows trailing zeros up to `inputDecimals`. */
  hasFixedDecimals?: boolean;
  step: number;
}

/** How the threshold of one alert type is entered. All but `siLimits` is in the user's unit. */
export interface ThresholdScale extends ThresholdFormat {
  min: number;
  max: number;
  siLimits: Limits;
}

const { C, F, mm, in: inch, ms, kmh, kn, mph } = UNIT_DEFINITIONS;

const TEMPERATURE_FORMATS: Record<Units['tempUnit'], ThresholdFormat> = {
  C: { unit: C, inputDecimals: 1, step: 1 },
  F: { unit: F, inputDecimals: 1, step: 1 },
};

const GUST_FORMATS: Record<Units['windUnit'], ThresholdFormat> = {
  ms: { unit: ms, inputDecimals: 1, step: 1 },
  kmh: { unit: kmh, inputDecimals: 0, step: 5 },
  kn: { unit: kn, inputDecimals: 0, step: 1 },
  mph: { unit: mph, inputDecimals: 0, step: 2 },
};

const RAIN_RATE_FORMATS: Record<Units['precipUnit'], ThresholdFormat> = {
  mm: { unit: { ...mm, symbol: 'mm/h' }, inputDecimals: 1, step: 1 },
  in: { unit: { ...inch, symbol: 'in/h' }, inputDecimals: 2, hasFixedDecimals: true, step: 0.05 },
};

const RADAR_STEP_FORMATS: Record<Units['precipUnit'], ThresholdFormat> = {
  mm: { unit: mm, inputDecimals: 2, step: 0.1 },
  in: { unit: { ...inch, decimals: 3 }, inputDecimals: 3, hasFixedDecimals: true, step: 0.004 },
};

function getThresholdFormat(type: AlertType, units: Units): ThresholdFormat {
  switch (type) {
    case 'frost':
    case 'heat':
      return TEMPERATURE_FORMATS[units.tempUnit];
    case 'wind':
      return GUST_FORMATS[units.windUnit];
    case 'heavyRain':
      return RAIN_RATE_FORMATS[units.precipUnit];
    case 'rainSoon':
      return RADAR_STEP_FORMATS[units.precipUnit];
  }
}

/** `min` and `max` are rounded inwards, so that every value between them is within `siLimits`. */
export function getThresholdScale(type: AlertType, units: Units): ThresholdScale {
  const format = getThresholdFormat(type, units);
  const siLimits = THRESHOLD_LIMITS[type];
  const factor = 10 ** format.inputDecimals;
  const scaleLimit = (siValue: number): number =>
    roundToDecimals(convertFromSi(siValue, format.unit) * factor, EXACT_DECIMALS);
  return {
    ...format,
    siLimits,
    min: Math.ceil(scaleLimit(siLimits.min)) / factor,
    max: Math.floor(scaleLimit(siLimits.max)) / factor,
  };
}

/** Converts an SI `threshold` to the number that the user sees. */
export function toDisplayValue(threshold: number, scale: ThresholdScale): number {
  return roundToDecimals(convertFromSi(threshold, scale.unit), scale.inputDecimals);
}

export type StepDirection = 1 | -1;

/** The next multiple of the scale's step in `direction`, within the limits. */
export function stepDisplayValue(
  value: number,
  direction: StepDirection,
  scale: ThresholdScale,
): number {
  const stepCount = roundToDecimals(value / scale.step, EXACT_DECIMALS);
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return clamp(
    roundToDecimals(nextStepCount * scale.step, scale.inputDecimals),
    scale.min,
    scale.max,
  );
}
