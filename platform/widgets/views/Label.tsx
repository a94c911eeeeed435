import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';
import type { ColorToken } from '../../../theme';
import { getColor, TEXT_STYLES, type TextStyleName, type WidgetFrame } from './frame';

interface LabelProps {
  frame: WidgetFrame;
  text: string;
  variant?: TextStyleName;
  color?: ColorToken;
  maxLines?: number;
  style?: TextWidgetStyle;
}

export function Label({
  frame,
  text,
  variant = 'body',
  color = 'textPrimary',
  maxLines = 1,
  style,
}: LabelProps): ReactElement {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontFamily,
        fontSize: fontSize * frame.textScale,
        color: getColor(frame, color),
        ...style,
      }}
    />
  );
}
