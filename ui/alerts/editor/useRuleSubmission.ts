import { useEffect, useState } from 'react';
import type { AlertRule } from '../../../core/alerts/rule';
import { hasSameSettings, type RuleSettings } from '../../../core/alerts/ruleDraft';
import type { Place } from '../../../core/places/place';
import { addRule, checkRuleLimit, deleteRule, updateRule } from '../../../state/alerts/ruleActions';
import { useNeedsBackgroundPermission } from '../../../state/location/useNeedsBackgroundPermission';
import { useRuntime } from '../../../state/RuntimeProvider';
import { closeScreen } from '../../components/navigation';

type SubmissionStep = 'editing' | 'notificationPrompt' | 'locationPrompt' | 'finished';

interface RuleSubmission {
  step: SubmissionStep;
  saveRule(settings: RuleSettings): void;
  removeRule(ruleId: string): void;
  finishEditing(): void;
}

/** Stores the editor's result, asks for the permissions that a new rule needs, then closes it. */
export function useRuleSubmission(place: Place, savedRule: AlertRule | undefined): RuleSubmission {
  const runtime = useRuntime();
  const needsBackgroundPermission = useNeedsBackgroundPermission();
  const [step, setStep] = useState<SubmissionStep>('editing');
  const finishEditing = (): void => setStep('finished');

  // An effect, because the discard guard blocks navigation until it has rendered this step.
  useEffect(() => {
    if (step === 'finished') closeScreen();
  }, [step]);

  async function createRule(settings: RuleSettings): Promise<void> {
    if (!checkRuleLimit(runtime, place.id)) return;
    addRule(runtime, place.id, settings);
    setStep('notificationPrompt');
    await runtime.alerts.requestNotificationPermission();
    setStep(place.isMyLocation && needsBackgroundPermission ? 'locationPrompt' : 'finished');
  }

  function saveRule(settings: RuleSettings): void {
    if (step !== 'editing') return;
    if (savedRule) {
      if (!hasSameSettings(settings, savedRule)) updateRule(runtime, savedRule.id, settings);
      finishEditing();
    } else {
      void createRule(settings);
    }
  }

  function removeRule(ruleId: string): void {
    deleteRule(runtime, ruleId);
    finishEditing();
  }

  return { step, saveRule, removeRule, finishEditing };
}
