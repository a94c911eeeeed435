import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useFormatter } from '../../state/hooks';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../../theme';
import { Touchable } from '../components/Touchable';

const MAX_TEXT_LENGTH = 80;

interface SearchFieldProps {
  text: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, isSearching, onChangeText }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? palette.primary : palette.surface;

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: palette.surface, borderColor }]}>
      {isSearching ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <MagnifyingGlassIcon size={20} weight="bold" color={palette.textSecondary} />
      )}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.precipitation}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={[styles.input, { color: palette.textPrimary }]}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {text !== '' && (
        <Touchable aria-label={t('search.clear')} style={styles.clearButton} onPress={clearText}>
          <XCircleIcon size={22} weight="fill" color={palette.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
