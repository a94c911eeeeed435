import { roundToDecimals } from '../math';
import type { Nowcast } from '../radar/nowcast';
import { getRainBars } from '../radar/rainBars';
import { getRadarOutlook, type RainOutlook } from '../radar/rainOutlook';
import { formatRainSentence } from '../radar/rainSentence';
import { MINUTE_MS, type Timestamp } from '../time/duration';
import type { PlaceContext } from './placeContext';
import { GEOMETRY_DECIMALS, type WidgetRain } from './snapshot';
import { parseTemplate } from './textTemplate';

type RainDescription = Omit<WidgetRain, 'bars' | 'ageText'>;
type OutlookOfKind<Kind> = Extract<RainOutlook, { kind: Kind }>;

function describeStart(
  outlook: OutlookOfKind<'starting'>,
  now: Timestamp,
  { place: { timeZone }, formatter }: PlaceContext,
): RainDescription {
  const { t, formatTime, formatPrecipitation } = formatter;
  const sentence = formatRainSentence(outlook, timeZone, formatter);
  const type = t(`rain.type.${outlook.type}`);
  const time = formatTime(outlook.startsAt, timeZone);
  const amount = formatPrecipitation(outlook.totalMm).text;
  return {
    isWet: true,
    text: outlook.isLowerBound
      ? sentence.text
      : t('widgets.rain.fromWithTotal', { type, time, amount }),
    shortText: sentence.shortText,
    headline: time,
    countdown: {
      startsAt: outlook.startsAt,
      template: parseTemplate(t('widgets.rain.countdown', { type })),
      datedText: t('widgets.rain.datedCountdown', {
        minutes: Math.ceil((outlook.startsAt - now) / MINUTE_MS),
        time: formatTime(now, timeZone),
      }),
    },
  };
}

function describeRaining(
  outlook: OutlookOfKind<'raining'>,
  nowcast: Nowcast,
  { place, formatter: { t, formatTime } }: PlaceContext,
): RainDescription {
  const lastStepAt = Math.max(...nowcast.steps.map((step) => step.time));
  const text = t(outlook.endsAt === null ? 'widgets.rain.untilAtLeast' : 'rain.until', {
    type: t(`rain.type.${outlook.type}`),
    time: formatTime(outlook.endsAt ?? lastStepAt, place.timeZone),
  });
  return { isWet: true, text, shortText: text, headline: t('calendar.now'), countdown: null };
}

function describeDry(
  outlook: OutlookOfKind<'dry'>,
  { place: { timeZone }, formatter }: PlaceContext,
): RainDescription {
  const { t, formatTime } = formatter;
  const { secondLine } = formatRainSentence(outlook, timeZone, formatter);
  const shortText = t('widgets.rain.dryUntil', { time: formatTime(outlook.lastStepAt, timeZone) });
  const text = secondLine === undefined ? shortText : `${shortText}. ${secondLine}`;
  return { isWet: false, text, shortText, headline: t('widgets.rain.dry'), countdown: null };
}

function describeNowcast(
  nowcast: Nowcast,
  now: Timestamp,
  context: PlaceContext,
): RainDescription | null {
  const outlook = getRadarOutlook(nowcast, context.weather.forecast, now);
  if (outlook?.kind === 'starting') return describeStart(outlook, now, context);
  if (outlook?.kind === 'raining') return describeRaining(outlook, nowcast, context);
  // `forecastMm` suggests a radar outage, and a widget has no room for both statements.
  if (outlook?.kind === 'dry' && outlook.forecastMm === null) return describeDry(outlook, context);
  return null;
}

/** Null when `nowcast` supports no statement about `now`. */
export function getRadarRain(
  nowcast: Nowcast,
  now: Timestamp,
  context: PlaceContext,
): WidgetRain | null {
  const description = describeNowcast(nowcast, now, context);
  if (!description) return null;
  const { t, formatTime } = context.formatter;
  return {
    ...description,
    bars: getRainBars(nowcast, now).map(({ height, kind }) => ({
      height: roundToDecimals(height, GEOMETRY_DECIMALS),
      kind,
    })),
    ageText: t('widgets.rain.radarAt', {
      time: formatTime(nowcast.runTime, context.place.timeZone),
    }),
  };
}
