import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useFormatter } from '../../state/hooks';
import { Button } from '../components/Button';
import { Centered } from '../components/Centered';
import { MessageCard } from '../components/MessageCard';
import { MeteogramIllustration } from '../components/MeteogramIllustration';
import { TabScreen } from '../components/TabScreen';
import { LocationHint } from '../location/LocationHint';
import { MyLocationButton } from '../location/MyLocationButton';

/** What a tab shows until the first place is saved. */
export function NoPlacesScreen({ title }: { title: string }): ReactNode {
  const { t } = useFormatter();
  return (
    <TabScreen title={title}>
      <LocationHint />
      <Centered>
        <MessageCard
          graphic={<MeteogramIllustration />}
          title={t('common.noPlaces.title')}
          message={t('common.noPlaces.message')}
        >
          <Button
            icon={PlusIcon}
            label={t('common.addPlace')}
            onPress={() => router.navigate('/search')}
          />
          <MyLocationButton variant="secondary" />
        </MessageCard>
      </Centered>
    </TabScreen>
  );
}
