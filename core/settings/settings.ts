import { z } from 'zod';
import type { DeviceLocale } from '../i18n/locale';
import { getDefaultUnits } from '../units/defaultUnits';
import { unitsSchema } from '../units/units';

export const CHART_RANGES = ['12h', '48h', '7d'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  units: unitsSchema,
  myLocationEnabled: z.boolean(),
  chartRange: z.enum(CHART_RANGES),
  forecastView: z.enum(['chart', 'list']),
  appearance: z.enum(APPEARANCES),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ChartRange = Settings['chartRange'];
export type Appearance = Settings['appearance'];

export function getDefaultSettings(locale: DeviceLocale): Settings {
  return {
    units: getDefaultUnits(locale),
    myLocationEnabled: false,
    chartRange: '48h',
    forecastView: 'chart',
    appearance: 'system',
  };
}
