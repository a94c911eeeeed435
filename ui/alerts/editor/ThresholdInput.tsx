import { useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type KeyboardTypeOptions,
} from 'react-native';
import type { ThresholdScale } from '../../../core/alerts/thresholdScale';
import { useFormatter } from '../../../state/hooks';
import { FONT_FAMILIES, RADIUS, SPACING, usePalette } from '../../../theme';
import { Text } from '../../components/Text';

/** Leaves room for a pasted value with its unit. */
const MAX_TEXT_LENGTH = 24;

/** Longer text is set smaller, so that "0.004" fits between the steppers at 320 pt. */
function getFontSize(text: string): number {
  if (text.length <= 3) return 48;
  if (text.length === 4) return 38;
  if (text.length === 5) return 29;
  return 22;
}

/** Neither platform's decimal pad has a minus key. */
function getKeyboardType(scale: ThresholdScale): KeyboardTypeOptions {
  if (scale.min >= 0) return 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

interface ThresholdInputProps {
  text: string;
  scale: ThresholdScale;
  /** Shown below the unit, such as "per 5 min". */
  unitDetail?: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function ThresholdInput({
  text,
  scale,
  unitDetail,
  isInvalid,
  onChangeText,
}: ThresholdInputProps): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.primary : palette.surfaceMuted;
  const borderColor = isInvalid ? palette.danger : validBorderColor;
  const numberStyle = [styles.number, { fontSize: getFontSize(text), color: palette.textPrimary }];
  return (
    <Pressable
      accessible={false}
      onPress={() => inputRef.current?.focus()}
      style={[styles.field, { backgroundColor: palette.surfaceMuted, borderColor }]}
    >
      <View style={styles.numberBox}>
        {/* This invisible copy gives the input the width of its text. */}
        <Text
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          style={[numberStyle, styles.copy]}
        >
          {text}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={t('alerts.editor.threshold', { unit: scale.unit.symbol })}
          allowFontScaling={false}
          autoCorrect={false}
          selectTextOnFocus
          disableFullscreenUI
          keyboardType={getKeyboardType(scale)}
          enterKeyHint="done"
          maxLength={MAX_TEXT_LENGTH}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[numberStyle, styles.input]}
        />
      </View>
      <View aria-hidden>
        <Text weight="semibold" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {scale.unit.symbol}
        </Text>
        {unitDetail !== undefined && (
          <Text variant="caption" color="textSecondary" allowFontScaling={false}>
            {unitDetail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    height: 66,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderCurve: 'continuous',
  },
  numberBox: { flexShrink: 1, minWidth: SPACING.xl, alignSelf: 'stretch' },
  number: { fontFamily: FONT_FAMILIES.extraBold, textAlign: 'center' },
  copy: { paddingHorizontal: SPACING.xs, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
