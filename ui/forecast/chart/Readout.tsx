import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { reachesThreshold } from '../../../core/alerts/evaluateRule';
import { formatHourReading, formatPrecipitationLabel } from '../../../core/forecast/hourReading';
import type { ForecastOverview } from '../../../core/forecast/overview';
import {
  EMPTY_SELECTION,
  useHourSelectionStore,
  useSelectedHour,
} from '../../../state/forecast/hourSelection';
import { useFormatter, useRules } from '../../../state/hooks';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../theme';
import { Touchable } from '../../components/Touchable';
import { getTemperatureColor } from '../temperatureColor';
import { ReadoutCell } from './ReadoutCell';

/** Each fits its longest text, so that nothing shifts during a drag. */
const CELL_WIDTHS = { time24: 68, time12: 86, precipitation: 66, wind: 60, gust: 42, cloud: 48 };

/** Covers the time cell, so that the target is larger than its icon. */
function ClearSelectionButton(): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const selectionStore = useHourSelectionStore();
  return (
    <Touchable
      aria-label={t('forecast.readout.backToNow')}
      onPress={() => selectionStore.setState(EMPTY_SELECTION)}
      style={[StyleSheet.absoluteFill, styles.clearButton]}
    >
      <XCircleIcon size={18} weight="fill" color={palette.textSecondary} />
    </Touchable>
  );
}

/** The values of the selected hour, or of the current one at rest. */
export function Readout({ overview }: { overview: ForecastOverview }): ReactNode {
  const { place, currentHour } = overview;
  const formatter = useFormatter();
  const { t, formatWeekdayTime, locale } = formatter;
  const rules = useRules(place.id);
  const isDragging = useStore(useHourSelectionStore(), (selection) => selection.isDragging);
  const selectedHour = useSelectedHour(overview);
  const hour = selectedHour ?? currentHour;
  const reading = formatHourReading(hour, formatter);
  const isGustAlerted = rules.some(
    (rule) => rule.type === 'wind' && !rule.paused && reachesThreshold(rule, hour.gustMs),
  );

  return (
    <View testID="readout" style={styles.readout}>
      <ReadoutCell
        width={locale.uses24HourClock ? CELL_WIDTHS.time24 : CELL_WIDTHS.time12}
        label={selectedHour ? formatWeekdayTime(hour.time, place.timeZone) : t('calendar.now')}
        isLabelBold
        value={reading.temperature}
        color={getTemperatureColor(hour.tempC)}
      >
        {selectedHour && !isDragging && <ClearSelectionButton />}
      </ReadoutCell>
      <ReadoutCell
        width={CELL_WIDTHS.precipitation}
        label={formatPrecipitationLabel(hour, formatter)}
        value={reading.precipitation.value}
        unit={reading.precipitation.unit}
        color="primary"
      />
      <ReadoutCell
        width={CELL_WIDTHS.wind}
        label={t('forecast.readout.wind', { direction: reading.windDirection })}
        value={reading.wind.value}
        unit={reading.wind.unit}
      />
      <ReadoutCell
        width={CELL_WIDTHS.gust}
        label={t('forecast.readout.gusts')}
        value={reading.gust}
        spokenValue={reading.gustDescription}
        color={isGustAlerted ? 'danger' : 'textPrimary'}
      />
      <ReadoutCell
        width={CELL_WIDTHS.cloud}
        label={t('forecast.readout.cloud')}
        value={reading.cloud}
        unit="%"
        isLast
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
  clearButton: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: SPACING.md,
    paddingBottom: 5,
  },
});
