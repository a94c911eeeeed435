import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';

/** A label and its choices, which move below the label when both do not fit. */
export function ChoiceRow<Value extends string>(
  controlProps: ComponentProps<typeof SegmentedControl<Value>>,
): ReactNode {
  return (
    <View style={styles.row}>
      <Text weight="semibold">{controlProps.label}</Text>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 7,
  },
});
