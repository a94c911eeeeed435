import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import {
  formatLastFired,
  formatRuleTitle,
  isAlertTypeAvailable,
} from '../../../core/alerts/alertText';
import type { AlertRule } from '../../../core/alerts/rule';
import {
  createRuleDraft,
  hasSameSettings,
  hasUnsavedInput,
  resolveRuleDraft,
  suggestAlertType,
  type RuleDraft,
} from '../../../core/alerts/ruleDraft';
import type { Place } from '../../../core/places/place';
import { useFormatter, useRules } from '../../../state/hooks';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { MessageCard } from '../../components/MessageCard';
import { Text } from '../../components/Text';
import { BackgroundLocationDialog } from '../../location/BackgroundLocationDialog';
import { DestructiveButton } from '../DestructiveButton';
import { DiscardGuard } from '../DiscardGuard';
import { AlertTypePicker } from './AlertTypePicker';
import { RuleFields } from './RuleFields';
import { useRuleSubmission } from './useRuleSubmission';

function OutsideCoverageCard({ onUseHeavyRain }: { onUseHeavyRain: () => void }): ReactNode {
  const { t } = useFormatter();
  return (
    <MessageCard
      graphic={<IconTile icon={BroadcastIcon} size={64} />}
      title={t('alerts.editor.unavailableTitle')}
      message={t('alerts.editor.unavailableMessage')}
    >
      <Button label={t('alerts.editor.useHeavyRain')} onPress={onUseHeavyRain} />
    </MessageCard>
  );
}

interface SavedRuleFooterProps {
  place: Place;
  rule: AlertRule;
  onDelete: () => void;
}

function SavedRuleFooter({ place, rule, onDelete }: SavedRuleFooterProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const question = {
    title: t('alerts.editor.deleteTitle'),
    message: formatRuleTitle(rule, formatter),
    confirmLabel: t('common.delete'),
  };
  return (
    <>
      <DestructiveButton
        icon={TrashIcon}
        label={t('alerts.editor.delete')}
        question={question}
        onConfirm={onDelete}
      />
      {rule.lastFiredAt && (
        <Text variant="caption" color="textSecondary" isCentered>
          {formatLastFired(Date.parse(rule.lastFiredAt), place, formatter)}
        </Text>
      )}
    </>
  );
}

interface RuleFormProps {
  place: Place;
  /** Undefined for a new rule. */
  savedRule: AlertRule | undefined;
}

export function RuleForm({ place, savedRule }: RuleFormProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const otherRules = useRules(place.id).filter((rule) => rule.id !== savedRule?.id);
  const [draft, setDraft] = useState(() =>
    createRuleDraft(savedRule ?? { type: suggestAlertType(place, otherRules) }),
  );
  const { step, saveRule, removeRule, finishEditing } = useRuleSubmission(place, savedRule);

  const resolvedDraft = resolveRuleDraft(draft, savedRule, formatter);
  const { settings } = resolvedDraft;
  const isEditing = step === 'editing';
  const isDuplicate =
    isEditing && settings !== null && otherRules.some((rule) => hasSameSettings(rule, settings));
  const updateDraft = (changes: Partial<RuleDraft>): void => setDraft({ ...draft, ...changes });

  return (
    <>
      <AlertTypePicker value={draft.type} onChange={(type) => updateDraft({ type })} />
      {isAlertTypeAvailable(draft.type, place) ? (
        <>
          <RuleFields
            place={place}
            draft={draft}
            resolvedDraft={resolvedDraft}
            onChange={updateDraft}
          />
          <Button
            label={t(isDuplicate ? 'alerts.editor.duplicate' : 'alerts.editor.save')}
            isBusy={!isEditing}
            isDisabled={settings === null || isDuplicate}
            onPress={() => settings && saveRule(settings)}
          />
        </>
      ) : (
        <OutsideCoverageCard onUseHeavyRain={() => updateDraft({ type: 'heavyRain' })} />
      )}
      {savedRule && (
        <SavedRuleFooter place={place} rule={savedRule} onDelete={() => removeRule(savedRule.id)} />
      )}
      {step === 'locationPrompt' && <BackgroundLocationDialog onDone={finishEditing} />}
      <DiscardGuard hasUnsavedInput={isEditing && hasUnsavedInput(resolvedDraft, savedRule)} />
    </>
  );
}
