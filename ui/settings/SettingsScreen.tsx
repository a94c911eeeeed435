import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPEARANCES } from '../../core/settings/settings';
import { useFormatter, useSettings } from '../../state/hooks';
import { useRuntime, useServices } from '../../state/RuntimeProvider';
import { updateSettings } from '../../state/userData/settingsActions';
import { CARD_GAP, PAGE_MARGIN } from '../../theme';
import { RowGroup } from '../components/RowGroup';
import { TabScreen } from '../components/TabScreen';
import { Text } from '../components/Text';
import { useLayout } from '../components/useLayout';
import { ChoiceRow } from './ChoiceRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { LocationPermissionRow } from './LocationPermissionRow';
import { NavigationRow } from './NavigationRow';
import { NotificationPermissionRow } from './NotificationPermissionRow';
import { UnitSettings } from './UnitSettings';

function AppearanceSettings(): ReactNode {
  const runtime = useRuntime();
  const { t } = useFormatter();
  const settings = useSettings();
  return (
    <RowGroup label={t('settings.appearance.label')}>
      <ChoiceRow
        label={t('settings.appearance.theme')}
        segments={APPEARANCES.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={settings.appearance}
        onChange={(appearance) => updateSettings(runtime, { appearance })}
      />
    </RowGroup>
  );
}

function AboutSection(): ReactNode {
  const { t } = useFormatter();
  return (
    <RowGroup label={t('settings.about')}>
      <NavigationRow
        icon={DatabaseIcon}
        title={t('settings.dataSources.title')}
        subtitle={t('settings.dataSources.summary')}
        path="/data-sources"
      />
      <NavigationRow
        icon={ShieldCheckIcon}
        title={t('settings.privacy.title')}
        subtitle={t('settings.privacy.summary')}
        path="/privacy"
      />
      <DeleteAllDataRow />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const { version } = useServices().config;
  const { t } = useFormatter();
  const { isWide, isLandscape, hasLargeText } = useLayout();
  const hasTwoColumns = isWide && isLandscape && !hasLargeText;
  const columnStyle = [styles.sections, hasTwoColumns && styles.column];
  return (
    <TabScreen title={t('common.tabs.settings')} isFullWidth={hasTwoColumns}>
      <View style={hasTwoColumns ? styles.columns : styles.sections}>
        <View style={columnStyle}>
          <UnitSettings label={t('settings.units.label')} />
          <AppearanceSettings />
        </View>
        <View style={columnStyle}>
          <RowGroup label={t('settings.permissions')}>
            <LocationPermissionRow />
            <NotificationPermissionRow />
          </RowGroup>
          <AboutSection />
        </View>
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version })}
      </Text>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: CARD_GAP },
  columns: { flexDirection: 'row', gap: PAGE_MARGIN },
  column: { flex: 1 },
});
