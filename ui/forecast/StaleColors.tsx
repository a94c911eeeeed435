import { useMemo, type ReactNode } from 'react';
import { isForecastStale, type Forecast } from '../../core/forecast/forecast';
import { useSession } from '../../state/hooks';
import { PaletteContext, usePalette, type Palette } from '../../theme';

function createGreyPalette(palette: Palette): Palette {
  const { strong, medium, soft } = palette.greys;
  return {
    ...palette,
    textPrimary: strong,
    textSecondary: strong,
    primary: strong,
    danger: strong,
    temperatureText: strong,
    temperatureHigh: strong,
    temperatureLow: strong,
    temperatureLine: medium,
    precipitation: medium,
    symbolSun: medium,
    symbolTwilight: medium,
    symbolMoon: medium,
    symbolRain: medium,
    symbolSnow: medium,
    symbolStormCloud: soft,
    cloudCover: soft,
    temperatureScale: [medium, medium],
  };
}

/** Draws `children` in grey while `forecast` is stale. */
export function StaleColors({
  forecast,
  children,
}: {
  forecast: Forecast;
  children: ReactNode;
}): ReactNode {
  const palette = usePalette();
  const isStale = useSession((session) => isForecastStale(forecast, session.now));
  const value = useMemo(() => (isStale ? createGreyPalette(palette) : palette), [isStale, palette]);
  return <PaletteContext value={value}>{children}</PaletteContext>;
}
