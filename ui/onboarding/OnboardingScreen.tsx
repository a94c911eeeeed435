import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useSettings } from '../../state/hooks';
import type { Runtime } from '../../state/runtime';
import { useRuntime } from '../../state/RuntimeProvider';
import { completeOnboarding } from '../../state/userData/settingsActions';
import { SPACING } from '../../theme';
import { Button } from '../components/Button';
import { RowGroup } from '../components/RowGroup';
import { MyLocationButton } from '../location/MyLocationButton';
import { NavigationRow } from '../settings/NavigationRow';
import { UnitSettings } from '../settings/UnitSettings';
import { OnboardingLayout } from './OnboardingLayout';
import { WelcomePanel } from './WelcomePanel';

function leaveOnboarding(runtime: Runtime): void {
  completeOnboarding(runtime);
  router.dismissTo('/');
}

export function OnboardingScreen(): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const { myLocationEnabled } = useSettings();

  // Also covers a permission that is granted later, in the system settings.
  useEffect(() => {
    if (myLocationEnabled) leaveOnboarding(runtime);
  }, [runtime, myLocationEnabled]);

  function openSearch(): void {
    leaveOnboarding(runtime);
    router.navigate('/search');
  }

  return (
    <OnboardingLayout
      introduction={
        <>
          <WelcomePanel />
          <RowGroup>
            <NavigationRow
              icon={ShieldCheckIcon}
              title={t('onboarding.privacyTitle')}
              subtitle={t('onboarding.privacyMessage')}
              path="/privacy"
            />
          </RowGroup>
        </>
      }
      form={
        <>
          <UnitSettings label={t('onboarding.units')} />
          <View style={styles.actions}>
            <MyLocationButton variant="primary" />
            <Button
              variant="secondary"
              icon={MagnifyingGlassIcon}
              label={t('onboarding.searchPlace')}
              onPress={openSearch}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.sm } });
