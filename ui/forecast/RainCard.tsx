import { router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { DropSlashIcon } from 'phosphor-react-native/src/icons/DropSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRainBars, type RainBar } from '../../core/radar/rainBars';
import { getRainOutlook } from '../../core/radar/rainOutlook';
import { formatRainSentence, type RainSentence } from '../../core/radar/rainSentence';
import type { HomeState } from '../../state/forecast/useHomeState';
import { useFormatter, useNow } from '../../state/hooks';
import { SPACING, usePalette } from '../../theme';
import { Card } from '../components/Card';
import { EmphasizedText } from '../components/EmphasizedText';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RainBars } from './RainBars';
import { SkeletonBlock } from './SkeletonBlock';
import { useHomeLayout } from './useHomeLayout';

interface RainPanelProps {
  sentence: RainSentence;
  bars: readonly RainBar[];
  timeZone: string;
}

function RainPanel({ sentence, bars, timeZone }: RainPanelProps): ReactNode {
  // A short window needs the height for the chart.
  const { isShort } = useHomeLayout();
  return (
    <Card color="surfaceEmphasis" style={[styles.panel, isShort && styles.shortPanel]}>
      <EmphasizedText
        variant={isShort ? 'body' : 'sentence'}
        weight="semibold"
        color="onEmphasis"
        text={sentence.text}
        emphasis={sentence.time}
        emphasisColor="onEmphasisAccent"
      />
      {!isShort && <RainBars bars={bars} timeZone={timeZone} />}
    </Card>
  );
}

function SentenceLine({
  sentence,
  icon: SentenceIcon,
}: {
  sentence: RainSentence;
  icon: Icon;
}): ReactNode {
  const palette = usePalette();
  return (
    <Card style={styles.line}>
      <SentenceIcon size={20} weight="bold" color={palette.primary} />
      <View style={styles.texts}>
        <Text weight="semibold" style={styles.lineText}>
          {sentence.text}
        </Text>
        {sentence.secondLine !== undefined && (
          <Text variant="detail" color="textSecondary">
            {sentence.secondLine}
          </Text>
        )}
      </View>
      <CaretRightIcon size={14} weight="bold" color={palette.textSecondary} />
    </Card>
  );
}

/** The rain sentence: a panel with 5-minute bars when rain is near, else one line. */
export function RainCard({ home }: { home: HomeState }): ReactNode {
  const { place, weather, isNowcastPending, failure } = home;
  const formatter = useFormatter();
  const now = useNow();
  const outlook = getRainOutlook(weather, now);
  if (isNowcastPending || (!outlook && !failure)) {
    return (
      <Card style={styles.line}>
        <SkeletonBlock width="70%" height={16} />
      </Card>
    );
  }
  if (!outlook) return null;

  const sentence = formatRainSentence(outlook, place.timeZone, formatter);
  const isRainNear = outlook.kind === 'starting' || outlook.kind === 'raining';
  const isWet =
    outlook.kind === 'forecast' ? outlook.forecastMm > 0 : sentence.secondLine !== undefined;
  return (
    <Touchable
      accessibilityHint={formatter.t('forecast.opensRadar')}
      onPress={() => router.navigate('/radar')}
    >
      {isRainNear && weather.nowcast ? (
        <RainPanel
          sentence={sentence}
          bars={getRainBars(weather.nowcast, now)}
          timeZone={place.timeZone}
        />
      ) : (
        <SentenceLine sentence={sentence} icon={isWet ? DropIcon : DropSlashIcon} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: 10 },
  shortPanel: { minHeight: 48, justifyContent: 'center', paddingTop: 6, paddingBottom: 6 },
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  lineText: { fontSize: 15, lineHeight: 20 },
  texts: { flex: 1 },
});
