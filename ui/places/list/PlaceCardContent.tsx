import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../core/places/place';
import { useFormatter } from '../../../state/hooks';
import { AlertCountBadge } from '../../alerts/AlertCountBadge';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import { CurrentConditions } from '../CurrentConditions';
import { PlaceSentence } from '../PlaceSentence';
import { usePlaceRowData, type PlaceRowData } from '../usePlaceRowData';
import { UpcomingHours } from './UpcomingHours';

/** A longer name is set smaller. */
const MAX_LARGE_NAME_LENGTH = 14;
/** In a narrower window the alert badge does not fit beside the weather symbol. */
const INLINE_BADGE_MIN_WIDTH = 390;

interface ContentProps {
  place: Place;
  rowData: PlaceRowData;
}

function NameAndSentence({ rowData }: { rowData: PlaceRowData }): ReactNode {
  const variant = rowData.name.length > MAX_LARGE_NAME_LENGTH ? 'body' : 'reading';
  return (
    <View>
      <Text testID="place-name" variant={variant} weight="bold" maxFontSizeMultiplier={1.6}>
        {rowData.name}
      </Text>
      <PlaceSentence summary={rowData} />
    </View>
  );
}

function HighAndLow({ rowData }: { rowData: PlaceRowData }): ReactNode {
  const { t } = useFormatter();
  const today = rowData.current?.today;
  if (!today || rowData.isStale) return null;
  return (
    <Text variant="caption" aria-label={t('places.highAndLow', today)}>
      <Text variant="caption" weight="bold" color="temperatureHigh">
        {today.high}
      </Text>{' '}
      <Text variant="caption" weight="bold" color="temperatureLow">
        {today.low}
      </Text>
    </Text>
  );
}

const StackedContent = memo(function StackedContent({ place, rowData }: ContentProps): ReactNode {
  return (
    <View style={styles.main}>
      <NameAndSentence rowData={rowData} />
      <CurrentConditions summary={rowData} size="large" />
      <AlertCountBadge place={place} weather={rowData.weather} />
    </View>
  );
});

const InlineContent = memo(function InlineContent({ place, rowData }: ContentProps): ReactNode {
  const { width, isWide } = useLayout();
  const isBadgeInline = width >= INLINE_BADGE_MIN_WIDTH;
  const badge = <AlertCountBadge place={place} weather={rowData.weather} />;
  return (
    <>
      <View style={styles.main}>
        <View style={styles.line}>
          <View style={styles.leading}>
            <NameAndSentence rowData={rowData} />
            {isBadgeInline && badge}
          </View>
          <CurrentConditions summary={rowData} size="large">
            <HighAndLow rowData={rowData} />
          </CurrentConditions>
        </View>
        {!isBadgeInline && badge}
      </View>
      {isWide && <UpcomingHours place={place} forecast={rowData.weather.forecast} />}
    </>
  );
});

/** Memoized, because the list renders again whenever a dragged row passes another. */
export const PlaceCardContent = memo(function PlaceCardContent({
  place,
}: {
  place: Place;
}): ReactNode {
  const rowData = usePlaceRowData(place);
  const Content = useLayout().hasLargeText ? StackedContent : InlineContent;
  return (
    <View style={styles.content}>
      <Content place={place} rowData={rowData} />
    </View>
  );
});

const CARD_PADDING = 14;
const LINE_GAP = 7;

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', paddingVertical: CARD_PADDING },
  main: { flex: 1, gap: LINE_GAP, paddingRight: CARD_PADDING },
  line: { flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, gap: LINE_GAP },
});
