import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { clamp } from '../../../core/math';
import type { WidgetRain } from '../../../core/widgets/snapshot';
import { getTimelineValue } from '../../../core/widgets/timeline';
import {
  estimateTextWidth,
  fitFontSize,
  getLineHeight,
  getTextHeight,
  type PlaceWidgetProps,
  type WidgetFrame,
} from './frame';
import { Label } from './Label';
import { BODY_STYLE } from './layoutStyles';
import { NoDataWidget } from './MessageWidget';
import { RainBars } from './RainBars';
import { WidgetCard } from './WidgetCard';

const MAX_HEADLINE_FRACTION = 0.5;
/** Line breaks leave part of each line empty. */
const LINE_FILL_FRACTION = 0.9;
const MIN_BARS_HEIGHT = 22;
const MAX_BARS_HEIGHT = 48;

interface RainLayout {
  headlineSize: number;
  sentence: string;
  sentenceLineCount: number;
  datedText?: string;
  /** 0 hides the bars. */
  barsHeight: number;
}

/** Undefined where the text would be cut, because the minutes mislead without their time. */
function getDatedText(
  { countdown }: WidgetRain,
  { body, textScale }: WidgetFrame,
  maxHeight: number,
): string | undefined {
  if (!countdown || getTextHeight('caption', textScale) > maxHeight) return undefined;
  const { datedText } = countdown;
  return estimateTextWidth(datedText, 'caption', textScale) <= body.width ? datedText : undefined;
}

/** Allots the height to the headline, the minutes, the sentence and the bars, in that order. */
function getLayout(rain: WidgetRain, frame: WidgetFrame): RainLayout {
  const { body, textScale } = frame;
  const headlineBounds = { width: body.width, height: body.height * MAX_HEADLINE_FRACTION };
  const headlineSize = fitFontSize(rain.headline, 'headline', headlineBounds);
  const heightBelowHeadline = body.height - getLineHeight(headlineSize);
  const lineHeight = getTextHeight('body', textScale);
  const datedText = getDatedText(rain, frame, heightBelowHeadline - lineHeight);
  const freeHeight = heightBelowHeadline - (datedText ? getTextHeight('caption', textScale) : 0);

  const fullLineCount = Math.ceil(
    estimateTextWidth(rain.text, 'body', textScale) / (body.width * LINE_FILL_FRACTION),
  );
  const sentenceLineCount = clamp(Math.floor(freeHeight / lineHeight), 1, fullLineCount);
  const barsHeight = Math.min(freeHeight - sentenceLineCount * lineHeight, MAX_BARS_HEIGHT);
  const hasBars = rain.isWet && rain.bars.length > 0 && barsHeight >= MIN_BARS_HEIGHT;
  return {
    headlineSize,
    sentence: sentenceLineCount < fullLineCount ? rain.shortText : rain.text,
    sentenceLineCount,
    datedText,
    barsHeight: hasBars ? barsHeight : 0,
  };
}

export function NextRainWidget(props: PlaceWidgetProps): ReactElement {
  const { frame, place, now } = props;
  const rain = getTimelineValue(place.rain, now);
  if (!rain) return <NoDataWidget {...props} />;

  const { headlineSize, sentence, sentenceLineCount, datedText, barsHeight } = getLayout(
    rain,
    frame,
  );
  const color = rain.isWet ? 'onEmphasis' : 'textPrimary';
  return (
    <WidgetCard
      frame={frame}
      title={place.name}
      ageText={rain.ageText}
      spokenTexts={[rain.text, rain.countdown?.datedText]}
      url={place.url}
      tone={rain.isWet ? 'emphasis' : 'plain'}
    >
      <FlexWidget style={BODY_STYLE}>
        <Label
          frame={frame}
          text={rain.headline}
          variant="headline"
          color={color}
          style={{ fontSize: headlineSize }}
        />
        {datedText && (
          <Label frame={frame} text={datedText} variant="caption" color="onEmphasisAccent" />
        )}
        <Label frame={frame} text={sentence} color={color} maxLines={sentenceLineCount} />
      </FlexWidget>
      {barsHeight > 0 && <RainBars frame={frame} bars={rain.bars} height={barsHeight} />}
    </WidgetCard>
  );
}
