import type { ReactElement, ReactNode } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { RADIUS } from '../../../theme';
import { getColor, getTextHeight, type WidgetFrame } from './frame';
import { Label } from './Label';
import { BODY_STYLE, FILL_ROW_STYLE, ROW_STYLE } from './layoutStyles';

const TONES = {
  plain: { surface: 'surface', title: 'textSecondary', age: 'textSecondary' },
  emphasis: { surface: 'surfaceEmphasis', title: 'onEmphasisAccent', age: 'onEmphasisSecondary' },
} as const;

interface WidgetCardProps {
  frame: WidgetFrame;
  title: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  ageText?: string;
  /** What a screen reader says between the title and the age; the widget itself is an image. */
  spokenTexts: (string | undefined)[];
  /** Without it, a tap opens the app. */
  url?: string;
  tone?: keyof typeof TONES;
  /** Centred vertically in `frame.body`. */
  children: ReactNode;
}

export function WidgetCard({
  frame,
  title,
  accessory,
  ageText = '',
  spokenTexts,
  url,
  tone = 'plain',
  children,
}: WidgetCardProps): ReactElement {
  const colors = TONES[tone];
  return (
    <FlexWidget
      clickAction={url ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={url ? { uri: url } : undefined}
      accessibilityLabel={[title, ...spokenTexts, ageText].filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: frame.padding,
        borderRadius: RADIUS.card,
        backgroundColor: getColor(frame, colors.surface),
      }}
    >
      <FlexWidget style={{ ...ROW_STYLE, height: getTextHeight('reading', frame.textScale) }}>
        <FlexWidget style={FILL_ROW_STYLE}>
          <Label frame={frame} text={title} variant="title" color={colors.title} />
        </FlexWidget>
        {accessory}
      </FlexWidget>
      <FlexWidget style={BODY_STYLE}>{children}</FlexWidget>
      {ageText !== '' && (
        <Label
          frame={frame}
          text={ageText}
          variant="caption"
          color={colors.age}
          style={{ marginTop: frame.ageMargin }}
        />
      )}
    </FlexWidget>
  );
}
