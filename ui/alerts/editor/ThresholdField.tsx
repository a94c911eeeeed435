import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { AlertType } from '../../../core/alerts/rule';
import type { ResolvedDraft } from '../../../core/alerts/ruleDraft';
import {
  formatDisplayQuantity,
  formatDisplayValue,
  formatThresholdHint,
  parseQuantity,
} from '../../../core/alerts/thresholdInput';
import {
  stepDisplayValue,
  toDisplayValue,
  type StepDirection,
} from '../../../core/alerts/thresholdScale';
import { useFormatter } from '../../../state/hooks';
import { useServices } from '../../../state/RuntimeProvider';
import { SPACING } from '../../../theme';
import { IconButton } from '../../components/IconButton';
import { SectionLabel } from '../../components/SectionLabel';
import { FieldHint } from '../FieldHint';
import { ThresholdInput } from './ThresholdInput';

interface ThresholdFieldProps {
  type: AlertType;
  resolvedDraft: ResolvedDraft;
  onChangeText: (text: string) => void;
}

/** The typed threshold between its steppers, with its range or error below. */
export function ThresholdField({
  type,
  resolvedDraft,
  onChangeText,
}: ThresholdFieldProps): ReactNode {
  const { scale, thresholdText, error } = resolvedDraft;
  const formatter = useFormatter();
  const { t } = formatter;
  const { haptics } = useServices();
  const value = parseQuantity(thresholdText)?.value;

  function stepThreshold(direction: StepDirection): void {
    const nextValue =
      value === undefined
        ? toDisplayValue(scale.siLimits.default, scale)
        : stepDisplayValue(value, direction, scale);
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatDisplayQuantity(nextValue, scale, formatter));
    onChangeText(formatDisplayValue(nextValue, scale, formatter));
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{t(`alerts.editor.prompt.${type}`)}</SectionLabel>
      <View style={styles.controls}>
        <IconButton
          icon={MinusIcon}
          label={t('alerts.editor.decrease')}
          color="background"
          isDisabled={value !== undefined && value <= scale.min}
          onPress={() => stepThreshold(-1)}
        />
        <ThresholdInput
          text={thresholdText}
          scale={scale}
          unitDetail={type === 'rainSoon' ? t('alerts.editor.perRadarStep') : undefined}
          isInvalid={error !== null}
          onChangeText={onChangeText}
        />
        <IconButton
          icon={PlusIcon}
          label={t('alerts.editor.increase')}
          color="background"
          isDisabled={value !== undefined && value >= scale.max}
          onPress={() => stepThreshold(1)}
        />
      </View>
      <FieldHint
        text={formatThresholdHint(error, scale, formatter)}
        isError={error !== null}
        isCentered
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  controls: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: '3%',
    marginTop: SPACING.xs,
  },
});
