import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ label, children }: RowGroupProps): ReactNode {
  return (
    <View>
      {label !== undefined && <SectionLabel style={styles.label}>{label}</SectionLabel>}
      <Card isPadded={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider inset={SPACING.lg} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ label: { margin: SPACING.sm, marginTop: SPACING.xs } });
