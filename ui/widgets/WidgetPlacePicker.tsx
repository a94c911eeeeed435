import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { WidgetPlacePickerProps } from '../../core/services/widgets';
import { useFormatter, usePlaces } from '../../state/hooks';
import { usePalette } from '../../theme';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Centered } from '../components/Centered';
import { IconTile } from '../components/IconTile';
import { MessageCard } from '../components/MessageCard';
import { Page } from '../components/Page';
import { WidgetPlaceOptions } from './WidgetPlaceOptions';

/** Android opens this screen in an activity of its own, without a navigator. */
export function WidgetPlacePicker({
  selectedPlaceId,
  onSelect,
  onCancel,
}: WidgetPlacePickerProps): ReactNode {
  const { t } = useFormatter();
  const palette = usePalette();
  const places = usePlaces();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  function selectPlace(placeId: string | null): void {
    if (status === 'saving') return;
    setStatus('saving');
    onSelect(placeId).catch(() => setStatus('failed'));
  }

  return (
    <SafeAreaProvider style={{ backgroundColor: palette.background }}>
      <Page title={t('widgets.picker.title')} isModal onClose={onCancel}>
        {status === 'failed' && (
          <Banner icon={WarningIcon} title={t('widgets.picker.saveFailed')} />
        )}
        {places.length > 0 ? (
          <WidgetPlaceOptions
            places={places}
            selectedPlaceId={selectedPlaceId}
            onSelect={selectPlace}
          />
        ) : (
          <Centered>
            <MessageCard
              graphic={<IconTile icon={MapPinIcon} size={64} />}
              title={t('widgets.noPlace.title')}
              message={t('widgets.picker.noPlaces')}
            >
              <Button label={t('widgets.picker.addWidget')} onPress={() => selectPlace(null)} />
            </MessageCard>
          </Centered>
        )}
      </Page>
    </SafeAreaProvider>
  );
}
