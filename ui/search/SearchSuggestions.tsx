import { ArrowUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUpLeft';
import { CityIcon } from 'phosphor-react-native/src/icons/City';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useFormatter, useSettings } from '../../state/hooks';
import { useEnableMyLocation } from '../../state/location/useEnableMyLocation';
import { usePalette } from '../../theme';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { LocationArrowIcon } from '../location/LocationArrowIcon';
import { LocationProblemDialog } from '../location/LocationProblemDialog';

const EXAMPLES = [
  { key: 'name', icon: CityIcon },
  { key: 'region', icon: SignpostIcon },
  { key: 'postcode', icon: EnvelopeSimpleIcon },
] as const;

/** Offers My location while it is off. */
export function MyLocationSuggestion({ onEnabled }: { onEnabled: () => void }): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const flow = useEnableMyLocation(onEnabled);
  if (useSettings().myLocationEnabled) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon={LocationArrowIcon}
          title={t('common.useMyLocation')}
          titleColor="primary"
          subtitle={t(flow.isLocating ? 'location.locating' : 'location.description')}
          accessory={flow.isLocating && <ActivityIndicator color={palette.primary} />}
          onPress={flow.startAttempt}
        />
      </RowGroup>
      <LocationProblemDialog flow={flow} />
    </>
  );
}

/** One example of each kind of query. Pressing it fills the field. */
export function QuerySuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  return (
    <RowGroup label={t('search.examples.label')}>
      {EXAMPLES.map(({ key, icon }) => (
        <Row
          key={key}
          icon={icon}
          iconColor="textSecondary"
          title={t(`search.examples.${key}.query`)}
          subtitle={t(`search.examples.${key}.description`)}
          accessory={<ArrowUpLeftIcon size={18} color={palette.textSecondary} />}
          onPress={() => onSelect(t(`search.examples.${key}.query`))}
        />
      ))}
    </RowGroup>
  );
}
