import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_PLACE_NAME_LENGTH } from '../../../core/places/place';
import { normalizePlaceName, validatePlaceName } from '../../../core/places/placeName';
import { useFormatter } from '../../../state/hooks';
import {
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  usePalette,
} from '../../../theme';
import { IconButton } from '../../components/IconButton';
import { DiscardGuard } from '../DiscardGuard';
import { FieldHint } from '../FieldHint';

interface PlaceNameFormProps {
  name: string;
  /** Called only with a valid name that differs from `name`. */
  onRename: (text: string) => void;
  onClose: () => void;
}

export function PlaceNameForm({ name, onRename, onClose }: PlaceNameFormProps): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const [text, setText] = useState(name);
  const error = validatePlaceName(text);
  const isChanged = normalizePlaceName(text) !== name;

  function submitName(): void {
    if (error) return;
    if (isChanged) onRename(text);
    onClose();
  }

  return (
    <View style={styles.form}>
      <View style={styles.controls}>
        <TextInput
          aria-label={t('alerts.detail.name')}
          autoFocus
          selectTextOnFocus
          autoCapitalize="words"
          autoCorrect={false}
          disableFullscreenUI
          enterKeyHint="done"
          submitBehavior="submit"
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitName}
          style={[
            styles.input,
            { color: palette.textPrimary, borderColor: error ? palette.danger : palette.primary },
          ]}
        />
        <IconButton icon={XIcon} label={t('common.cancel')} color="background" onPress={onClose} />
        <IconButton
          icon={CheckIcon}
          label={t('alerts.detail.saveName')}
          color="primary"
          isDisabled={error !== null}
          onPress={submitName}
        />
      </View>
      {error && (
        <View style={styles.hint}>
          <FieldHint
            isError
            text={t(`alerts.detail.nameError.${error}`, { limit: MAX_PLACE_NAME_LENGTH })}
          />
        </View>
      )}
      <DiscardGuard hasUnsavedInput={isChanged && error !== 'empty'} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { padding: 9 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  hint: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md },
});
