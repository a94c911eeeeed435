import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { AlertType, RuleCondition } from '../../../core/alerts/rule';
import { getThresholdOutlook, getThresholdPreview } from '../../../core/alerts/thresholdPreview';
import type { Place } from '../../../core/places/place';
import { usePlaceWeather } from '../../../state/weather/usePlaceWeather';
import { RADIUS, SPACING, TEXT_VARIANTS, usePalette } from '../../../theme';
import { EmphasizedText } from '../../components/EmphasizedText';
import { Text } from '../../components/Text';
import { useAlertContext } from '../useAlertContext';
import { ThresholdChart } from './ThresholdChart';

interface ThresholdPreviewPanelProps {
  place: Place;
  type: AlertType;
  /** Null while the typed threshold is invalid. */
  condition: RuleCondition | null;
}

/** The threshold over the weather at `place`, and when it would next be reached. */
export function ThresholdPreviewPanel({
  place,
  type,
  condition,
}: ThresholdPreviewPanelProps): ReactNode {
  const palette = usePalette();
  const { weather, hasForecastFailed, isNowcastPending } = usePlaceWeather(place);
  const context = useAlertContext(place, weather);
  const { t } = context.formatter;
  const preview = getThresholdPreview(type, context);

  if (preview.samples.length === 0) {
    const isLoading =
      type === 'rainSoon' ? isNowcastPending : !weather.forecast && !hasForecastFailed;
    return (
      <View style={[styles.chart, styles.placeholder, { borderColor: palette.outline }]}>
        {isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
        ) : (
          <Text variant="detail" color="textSecondary" isCentered>
            {t('alerts.preview.unavailable')}
          </Text>
        )}
      </View>
    );
  }

  const outlook = condition && getThresholdOutlook(condition, preview.samples, context);
  return (
    <>
      <View style={styles.chart}>
        <ThresholdChart preview={preview} condition={condition} peak={outlook?.peak} />
      </View>
      <EmphasizedText
        variant="detail"
        color="textSecondary"
        text={outlook?.text ?? ''}
        emphasis={outlook?.emphasis}
        emphasisColor="textPrimary"
        emphasisWeight="bold"
        style={styles.sentence}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 96 },
  placeholder: {
    justifyContent: 'center',
    padding: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
  sentence: { minHeight: TEXT_VARIANTS.detail.lineHeight },
});
