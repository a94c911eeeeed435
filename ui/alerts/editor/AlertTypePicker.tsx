import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatAlertType } from '../../../core/alerts/alertText';
import { ALERT_TYPES, type AlertType } from '../../../core/alerts/rule';
import { useFormatter } from '../../../state/hooks';
import { useServices } from '../../../state/RuntimeProvider';
import { MAX_COLUMN_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from '../../../theme';
import { ALERT_TYPE_ICONS } from '../../components/alertTypeIcons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** Below this width at font scale 1, the longest label needs more than a fifth of the row. */
const EQUAL_TILES_MIN_WINDOW_WIDTH = 390;

interface AlertTypePickerProps {
  value: AlertType;
  onChange: (type: AlertType) => void;
}

export function AlertTypePicker({ value, onChange }: AlertTypePickerProps): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = Math.min(width, MAX_COLUMN_WIDTH) / fontScale < EQUAL_TILES_MIN_WINDOW_WIDTH;

  function renderTile(type: AlertType): ReactNode {
    const TypeIcon = ALERT_TYPE_ICONS[type];
    const isSelected = type === value;
    const color = isSelected ? 'onPrimary' : 'textPrimary';
    const backgroundColor = isSelected ? palette.primary : palette.surface;
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={isSelected}
        style={[styles.tile, isNarrow ? styles.narrowTile : styles.equalTile, { backgroundColor }]}
        onPress={() => {
          haptics.playSelection();
          onChange(type);
        }}
      >
        <TypeIcon size={24} weight={isSelected ? 'bold' : 'regular'} color={palette[color]} />
        <Text variant="caption" weight="semibold" color={color}>
          {formatAlertType(type, formatter)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={formatter.t('alerts.editor.type')}
      style={[styles.tiles, isNarrow && styles.narrowTiles]}
    >
      {ALERT_TYPES.map(renderTile)}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  narrowTiles: { gap: 3 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderCurve: 'continuous',
  },
  equalTile: { flexBasis: 0 },
  narrowTile: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
});
