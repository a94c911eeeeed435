import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Card } from '../components/Card';
import { StackScreen } from '../components/StackScreen';
import { Text } from '../components/Text';
import { InfoCard } from './InfoCard';

const RECIPIENTS = [
  { key: 'alertServer', icon: HardDrivesIcon },
  { key: 'pushService', icon: BellIcon },
  { key: 'metNorway', icon: CloudSunIcon },
  { key: 'brightSky', icon: BroadcastIcon },
  { key: 'geoNames', icon: MagnifyingGlassIcon },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useFormatter();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <Card color="surfaceEmphasis" style={styles.introduction}>
        <Text variant="sentence" color="onEmphasis">
          {t('onboarding.privacyTitle')}
        </Text>
        <Text variant="detail" color="onEmphasisSecondary">
          {t('settings.privacy.introduction')}
        </Text>
      </Card>
      {RECIPIENTS.map(({ key, icon }) => (
        <InfoCard
          key={key}
          icon={icon}
          title={t(`settings.privacy.${key}.name`)}
          subtitle={t(`settings.privacy.${key}.when`)}
          body={t(`settings.privacy.${key}.data`)}
        />
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs } });
