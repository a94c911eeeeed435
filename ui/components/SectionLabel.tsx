import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

export function SectionLabel(textProps: TextProps): ReactNode {
  return <Text role="heading" variant="sectionLabel" color="textSecondary" {...textProps} />;
}
