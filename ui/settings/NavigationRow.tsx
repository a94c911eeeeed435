import { router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { usePalette } from '../../theme';
import { Row } from '../components/Row';

interface NavigationRowProps {
  icon: Icon;
  title: string;
  subtitle: string;
  path: string;
}

export function NavigationRow({ path, ...rowProps }: NavigationRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Row
      {...rowProps}
      accessory={<CaretRightIcon size={16} weight="bold" color={palette.textSecondary} />}
      onPress={() => router.navigate(path)}
    />
  );
}
