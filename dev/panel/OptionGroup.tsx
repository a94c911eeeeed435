import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, usePalette } from '../../theme';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import type { EnvironmentChanges } from '../services/environment';
import type { PanelOption } from './panelOptions';

interface OptionGroupProps {
  title: string;
  options: readonly PanelOption[];
  onSelect: (changes: EnvironmentChanges) => void;
}

export function OptionGroup({ title, options, onSelect }: OptionGroupProps): ReactNode {
  const palette = usePalette();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.options}>
        {options.map(({ label, isSelected, changes }) => (
          <Touchable
            key={label}
            aria-selected={isSelected}
            hitSlop={SPACING.xs}
            onPress={() => onSelect(changes)}
            style={[
              styles.option,
              { backgroundColor: isSelected ? palette.primary : palette.primarySoft },
            ]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
