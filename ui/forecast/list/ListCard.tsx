import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectListDays, type ForecastOverview } from '../../../core/forecast/overview';
import { UNIT_DEFINITIONS } from '../../../core/units/units';
import { useFormatter } from '../../../state/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { ViewToggle } from '../ForecastControls';
import { StaleColors } from '../StaleColors';
import { useHomeLayout } from '../useHomeLayout';
import { columnStyles } from './columnStyles';
import { DaySection } from './DaySection';

const PREVIEW_HOUR_COUNT = 18;
const FULL_HOUR_COUNT = 7 * 24;

function ColumnHeaders(): ReactNode {
  const { t, units } = useFormatter();
  const windUnit = UNIT_DEFINITIONS[units.windUnit].symbol;
  const headers = [
    { text: t('forecast.list.time'), style: columnStyles.time },
    { text: UNIT_DEFINITIONS[units.tempUnit].symbol, style: columnStyles.temperature },
    { text: UNIT_DEFINITIONS[units.precipUnit].symbol, style: columnStyles.precipitation },
    {
      text: t('forecast.list.windAndGusts', { unit: windUnit }),
      style: [columnStyles.wind, styles.windHeader],
    },
    { text: t('forecast.readout.cloud'), style: columnStyles.cloud },
  ];
  return (
    <View aria-hidden style={[columnStyles.row, styles.columnHeaders]}>
      {headers.map(({ text, style }) => (
        <Text
          key={text}
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={[style, styles.columnHeader]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

interface ListCardProps {
  overview: ForecastOverview;
  /** Lists only the next hours and has no view toggle, for use below the chart. */
  isPreview?: boolean;
}

export const ListCard = memo(function ListCard({ overview, isPreview }: ListCardProps): ReactNode {
  const { t } = useFormatter();
  const { density } = useHomeLayout();
  // The first hours fill the screen at once; the rest follows in a background render.
  const hourCount = useDeferredValue(
    isPreview ? PREVIEW_HOUR_COUNT : FULL_HOUR_COUNT,
    PREVIEW_HOUR_COUNT,
  );
  const days = selectListDays(overview, hourCount);
  const hasEstimatedGusts = days.some((day) => day.hours.some((hour) => hour.isGustEstimated));
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.titleRow}>
        <SectionLabel style={styles.title}>{t('forecast.list.title')}</SectionLabel>
        {!isPreview && <ViewToggle />}
      </View>
      {density !== 'stacked' && <ColumnHeaders />}
      <StaleColors forecast={overview.forecast}>
        {days.map((day) => (
          <DaySection key={day.start} day={day} overview={overview} />
        ))}
      </StaleColors>
      {hasEstimatedGusts && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {t('forecast.list.estimatedGusts')}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
  columnHeaders: { paddingTop: 2, paddingBottom: 6 },
  columnHeader: { fontSize: 11 },
  windHeader: { textAlign: 'right' },
  footnote: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
