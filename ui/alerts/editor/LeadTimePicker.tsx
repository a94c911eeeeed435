import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../state/hooks';
import { SPACING } from '../../../theme';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';

const LEAD_MINUTE_OPTIONS = [15, 30, 45, 60];

interface LeadTimePickerProps {
  leadMinutes: number;
  onChange: (leadMinutes: number) => void;
}

export function LeadTimePicker({ leadMinutes, onChange }: LeadTimePickerProps): ReactNode {
  const { t } = useFormatter();
  const label = t('alerts.editor.leadTime');
  const segments = LEAD_MINUTE_OPTIONS.map((value) => ({ value, label: String(value) }));
  return (
    <View style={styles.picker}>
      <SectionLabel>{label}</SectionLabel>
      <SegmentedControl
        isFullWidth
        label={label}
        segments={segments}
        value={leadMinutes}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
