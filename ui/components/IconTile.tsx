import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type ColorToken } from '../../theme';

interface IconTileProps {
  icon: Icon;
  color?: ColorToken;
  size?: number;
}

export function IconTile({
  icon: TileIcon,
  color = 'primary',
  size = 40,
}: IconTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: palette.surfaceMuted,
        },
      ]}
    >
      <TileIcon size={size * 0.55} weight="bold" color={palette[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
