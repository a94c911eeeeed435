import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentPlace, useFormatter, useNow } from '../../state/hooks';
import { SPACING } from '../../theme';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Text } from '../../ui/components/Text';
import { updateEnvironment, type EnvironmentStore } from '../services/environment';
import type { DevServerLink } from './devServerLink';
import { OptionGroup } from './OptionGroup';
import {
  getLocationOptions,
  getNetworkOptions,
  getPhoneOptions,
  getWeatherOptions,
} from './panelOptions';

const PAGES = ['Weather', 'Network', 'Location', 'Phone'] as const;
const PAGE_SEGMENTS = PAGES.map((page) => ({ value: page, label: page }));

interface ControlSheetProps {
  environment: EnvironmentStore;
  serverLink: DevServerLink;
  onClose: () => void;
}

export function ControlSheet({ environment, serverLink, onClose }: ControlSheetProps): ReactNode {
  const [page, setPage] = useState<(typeof PAGES)[number]>('Weather');
  const state = useStore(environment);
  const { errorMessage } = useStore(serverLink.store);
  const { formatWeekdayTime } = useFormatter();
  const now = useNow();
  const center = useCurrentPlace() ?? state.scenario.center;
  const groupsByPage = {
    Weather: getWeatherOptions(state, now, center),
    Network: getNetworkOptions(state),
    Location: getLocationOptions(state),
    Phone: getPhoneOptions(state),
  };

  return (
    <Card style={styles.sheet}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="reading">Dev panel</Text>
          <Text variant="caption" color={errorMessage ? 'warningText' : 'textSecondary'}>
            {formatWeekdayTime(now, state.locale.timeZone)} · {errorMessage ?? 'Simulated data'}
          </Text>
        </View>
        <IconButton icon={XIcon} label="Close dev panel" color="surfaceMuted" onPress={onClose} />
      </View>
      <SegmentedControl
        isFullWidth
        label="Dev panel page"
        segments={PAGE_SEGMENTS}
        value={page}
        onChange={setPage}
      />
      <ScrollView key={page} contentContainerStyle={styles.groups}>
        {Object.entries(groupsByPage[page]).map(([title, options]) => (
          <OptionGroup
            key={title}
            title={title}
            options={options}
            onSelect={(changes) => updateEnvironment(environment, changes)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: 420,
    height: 340,
    flexShrink: 1,
    marginTop: 'auto',
    gap: SPACING.md,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  groups: { gap: SPACING.md },
});
