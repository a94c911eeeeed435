import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { useServices } from '../../state/RuntimeProvider';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from '../../theme';
import { SectionLabel } from '../components/SectionLabel';
import { StackScreen } from '../components/StackScreen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { DATA_PROVIDERS, SOFTWARE_SOURCES, type DataSource } from './dataSources';
import { InfoCard } from './InfoCard';

function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { system } = useServices();
  const palette = usePalette();
  return (
    <Touchable role="link" style={styles.link} onPress={() => void system.openUrl(url)}>
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
      <ArrowUpRightIcon size={13} weight="bold" color={palette.primary} />
    </Touchable>
  );
}

function SourceCard({ source }: { source: DataSource }): ReactNode {
  const { t } = useFormatter();
  return (
    <InfoCard
      icon={source.icon}
      title={source.name}
      subtitle={t(`settings.dataSources.${source.key}.purpose`)}
      body={t(`settings.dataSources.${source.key}.credit`)}
    >
      <View style={styles.links}>
        {source.links.map((link) => (
          <ExternalLink key={link.url} {...link} />
        ))}
      </View>
    </InfoCard>
  );
}

export function DataSourcesScreen(): ReactNode {
  const { t } = useFormatter();
  return (
    <StackScreen title={t('settings.dataSources.title')}>
      <SectionLabel style={styles.text}>{t('settings.dataSources.dataLabel')}</SectionLabel>
      {DATA_PROVIDERS.map((source) => (
        <SourceCard key={source.key} source={source} />
      ))}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('settings.dataSources.disclaimer')}
      </Text>
      <SectionLabel style={styles.text}>{t('settings.dataSources.softwareLabel')}</SectionLabel>
      {SOFTWARE_SOURCES.map((source) => (
        <SourceCard key={source.key} source={source} />
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  text: { marginHorizontal: SPACING.sm, marginTop: SPACING.xs },
  // The touch targets reach into the card's padding.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginBottom: -SPACING.md,
  },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
