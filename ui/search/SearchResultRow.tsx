import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSavedPlace, formatPlaceRegion, type PlaceCandidate } from '../../core/places/place';
import { findMatchedPrefix } from '../../core/places/placeSearch';
import { useFormatter, usePlaces } from '../../state/hooks';
import { RADIUS, SPACING, usePalette } from '../../theme';
import { EmphasizedText } from '../components/EmphasizedText';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useLayout } from '../components/useLayout';

interface SearchResultRowProps {
  candidate: PlaceCandidate;
  query: string;
  onPress: () => void;
}

function SavedTag(): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const { hasLargeText } = useLayout();
  if (hasLargeText) {
    return (
      <View role="img" aria-label={t('search.saved')}>
        <CheckIcon size={20} weight="bold" color={palette.primary} />
      </View>
    );
  }
  return (
    <View style={[styles.tag, { backgroundColor: palette.primarySoft }]}>
      <Text variant="caption" weight="semibold" color="primary" maxFontSizeMultiplier={1.3}>
        {t('search.saved')}
      </Text>
    </View>
  );
}

export function SearchResultRow({ candidate, query, onPress }: SearchResultRowProps): ReactNode {
  const palette = usePalette();
  const isSaved = findSavedPlace(usePlaces(), candidate) !== undefined;
  return (
    <Row
      icon={MapPinIcon}
      iconColor={isSaved ? 'primary' : 'textSecondary'}
      title={
        <EmphasizedText
          text={candidate.name}
          emphasis={findMatchedPrefix(candidate.name, query)}
          emphasisWeight="extraBold"
        />
      }
      subtitle={formatPlaceRegion(candidate)}
      accessory={
        isSaved ? <SavedTag /> : <PlusIcon size={20} weight="bold" color={palette.primary} />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
