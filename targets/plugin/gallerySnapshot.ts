import { createFormatter } from '../../core/i18n/formatter';
import type { Language } from '../../core/i18n/locale';
import { buildWidgetSnapshot } from '../../core/widgets/buildSnapshot';
import type { WidgetSnapshot } from '../../core/widgets/snapshot';
import { SAMPLE_DATA, SAMPLE_TIME } from '../../scripts/widgetPreviews/sampleData';

const LOCALIZED_VALUES: Record<Language, { name: string; decimalSeparator: string }> = {
  en: { name: 'Munich', decimalSeparator: '.' },
  de: { name: 'München', decimalSeparator: ',' },
};

/** The example that the system's widget gallery shows. Android's previews show the same weather. */
export function buildGallerySnapshot(language: Language): WidgetSnapshot {
  const { name, decimalSeparator } = LOCALIZED_VALUES[language];
  const place = { ...SAMPLE_DATA.place, name };
  const formatter = createFormatter(
    {
      language,
      decimalSeparator,
      regionCode: 'DE',
      uses24HourClock: true,
      tempUnit: null,
      timeZone: place.timeZone,
    },
    { tempUnit: 'C', precipUnit: 'mm', windUnit: 'kmh' },
  );
  return buildWidgetSnapshot([{ ...SAMPLE_DATA, place }], formatter, SAMPLE_TIME);
}
