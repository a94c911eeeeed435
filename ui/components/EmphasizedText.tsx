import type { ReactNode } from 'react';
import type { ColorToken, FontWeight } from '../../theme';
import { Text, type TextProps } from './Text';

interface EmphasizedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** The first occurrence of this substring is emphasised. */
  emphasis: string | undefined;
  emphasisColor?: ColorToken;
  emphasisWeight?: FontWeight;
}

export function EmphasizedText({
  text,
  emphasis,
  emphasisColor,
  emphasisWeight,
  ...textProps
}: EmphasizedTextProps): ReactNode {
  if (!emphasis || !text.includes(emphasis)) return <Text {...textProps}>{text}</Text>;
  const startIndex = text.indexOf(emphasis);
  return (
    <Text {...textProps}>
      {text.slice(0, startIndex)}
      <Text
        variant={textProps.variant}
        color={emphasisColor ?? textProps.color}
        weight={emphasisWeight ?? textProps.weight}
      >
        {emphasis}
      </Text>
      {text.slice(startIndex + emphasis.length)}
    </Text>
  );
}
