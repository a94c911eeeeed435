import type { Formatter } from '../i18n/formatter';
import { getForecastUrl } from '../links';
import { formatPlaceName, type Place } from '../places/place';
import { UNIT_DEFINITIONS, type UnitDefinition, type Units } from '../units/units';
import { parseTemplate, type TextTemplate } from '../widgets/textTemplate';
import type { AlertType } from './rule';

const UNIT_SETTINGS: Record<AlertType, keyof Units> = {
  rainSoon: 'precipUnit',
  frost: 'tempUnit',
  heat: 'tempUnit',
  wind: 'windUnit',
  heavyRain: 'precipUnit',
};

/**
 * The field `value` is the number, without a unit, for a push's `rain.totalMm` if it has one, else
 * for its `value`. The fields `time` and `weekday` are those of its `triggeredFor`.
 */
export interface AlertTexts {
  /** Notification: "Frost at Allotment" */
  title: TextTemplate;
  /** Notification: "Down to −3 °C, from Monday 05:00" */
  body: TextTemplate;
  /** Live activity: "Frost from 05:00" */
  headline: TextTemplate;
  /** Live activity: "Down to −3 °C" */
  detail: TextTemplate;
}

/** Lets the iOS extensions, which cannot run TypeScript, write the text of a push. */
export interface AlertTemplate {
  /** A push of another type predates an edit of the rule, and this template does not fit it. */
  type: AlertType;
  placeName: string;
  url: string;
  timeZone: string;
  unit: Omit<UnitDefinition, 'symbol'> & {
    /** A positive value that would round to zero is written as an upper bound: "<0.01". */
    marksTraceAmounts: boolean;
  };
  texts: AlertTexts;
  /** Replaces `texts` for a push with `isEstimated`. Null for types that are never estimated. */
  estimatedTexts: AlertTexts | null;
}

export function createAlertTemplate(
  type: AlertType,
  place: Place,
  formatter: Formatter,
): AlertTemplate {
  const { t, units } = formatter;
  const unitSetting = UNIT_SETTINGS[type];
  const { symbol, ...conversion } = UNIT_DEFINITIONS[units[unitSetting]];
  const literals = { place: formatPlaceName(place, formatter), unit: symbol };

  function createTexts(key: AlertType | 'estimatedWind'): AlertTexts {
    return {
      title: parseTemplate(t(`notifications.${type}.title`), literals),
      body: parseTemplate(t(`notifications.${key}.body`), literals),
      headline: parseTemplate(t(`notifications.${type}.headline`), literals),
      detail: parseTemplate(t(`notifications.${key}.detail`), literals),
    };
  }

  return {
    type,
    placeName: literals.place,
    url: getForecastUrl(place.id),
    timeZone: place.timeZone,
    unit: { ...conversion, marksTraceAmounts: unitSetting === 'precipUnit' },
    texts: createTexts(type),
    estimatedTexts: type === 'wind' ? createTexts('estimatedWind') : null,
  };
}
