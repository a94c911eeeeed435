import type { Formatter } from '../i18n/formatter';
import type { RainOutlook } from './rainOutlook';

export interface RainSentence {
  text: string;
  /** `text` without the amount, for list rows. */
  shortText: string;
  /** The clock time within `text`, for emphasis. */
  time?: string;
  secondLine?: string;
}

function createSentence(text: string, parts: Partial<RainSentence> = {}): RainSentence {
  return { text, shortText: text, ...parts };
}

function formatForecastAmount(forecastMm: number, { t, formatPrecipitation }: Formatter): string {
  if (forecastMm === 0) return t('rain.forecastDry');
  return t('rain.forecast', { amount: formatPrecipitation(forecastMm).text });
}

function formatSecondLine(
  { forecastMm, drizzleAt }: Extract<RainOutlook, { kind: 'dry' }>,
  timeZone: string,
  formatter: Formatter,
): string | undefined {
  if (forecastMm !== null) return formatForecastAmount(forecastMm, formatter);
  if (drizzleAt === null) return undefined;
  return formatter.t('rain.drizzle', { time: formatter.formatTime(drizzleAt, timeZone) });
}

export function formatRainSentence(
  outlook: RainOutlook,
  timeZone: string,
  formatter: Formatter,
): RainSentence {
  const { t, formatTime, formatPrecipitation } = formatter;
  switch (outlook.kind) {
    case 'starting': {
      const type = t(`rain.type.${outlook.type}`);
      const time = formatTime(outlook.startsAt, timeZone);
      const amount = formatPrecipitation(outlook.totalMm).text;
      const key = outlook.isLowerBound ? 'rain.fromWithMinimum' : 'rain.fromWithTotal';
      return createSentence(t(key, { type, time, amount }), {
        shortText: t('rain.from', { type, time }),
        time,
      });
    }
    case 'raining': {
      const type = t(`rain.type.${outlook.type}`);
      if (outlook.endsAt === null) return createSentence(t('rain.ongoing', { type }));
      const time = formatTime(outlook.endsAt, timeZone);
      return createSentence(t('rain.until', { type, time }), { time });
    }
    case 'dry':
      return createSentence(t('rain.dry'), {
        secondLine: formatSecondLine(outlook, timeZone, formatter),
      });
    case 'forecast':
      return createSentence(formatForecastAmount(outlook.forecastMm, formatter));
  }
}
