import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ResolvedDraft, RuleDraft } from '../../../core/alerts/ruleDraft';
import type { Place } from '../../../core/places/place';
import { SPACING } from '../../../theme';
import { Card } from '../../components/Card';
import { useLayout } from '../../components/useLayout';
import { DeliveryPicker } from './DeliveryPicker';
import { LeadTimePicker } from './LeadTimePicker';
import { ThresholdField } from './ThresholdField';
import { ThresholdPreviewPanel } from './ThresholdPreviewPanel';

interface RuleFieldsProps {
  place: Place;
  draft: RuleDraft;
  resolvedDraft: ResolvedDraft;
  onChange: (changes: Partial<RuleDraft>) => void;
}

export function RuleFields({ place, draft, resolvedDraft, onChange }: RuleFieldsProps): ReactNode {
  const { type, thresholdTexts } = draft;
  const { hasLargeText } = useLayout();
  return (
    <>
      <Card style={[styles.card, !hasLargeText && styles.limitedCard]}>
        <ThresholdField
          type={type}
          resolvedDraft={resolvedDraft}
          onChangeText={(text) => onChange({ thresholdTexts: { ...thresholdTexts, [type]: text } })}
        />
        <ThresholdPreviewPanel place={place} type={type} condition={resolvedDraft.settings} />
        {type === 'rainSoon' && (
          <LeadTimePicker
            leadMinutes={draft.leadMinutes}
            onChange={(leadMinutes) => onChange({ leadMinutes })}
          />
        )}
      </Card>
      <DeliveryPicker
        type={type}
        value={draft.delivery}
        onChange={(delivery) => onChange({ delivery })}
      />
    </>
  );
}

// The chart in the card takes the height that the screen has left, up to a limit on tablets.
const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  limitedCard: { maxHeight: 480 },
});
