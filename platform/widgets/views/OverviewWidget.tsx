import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { getSymbolShapes, SYMBOL_SIZE } from '../../../core/forecast/symbolShapes';
import { getTimelineValue } from '../../../core/widgets/timeline';
import { createSvgElement, Drawing } from './Drawing';
import { fitFontSize, getTextHeight, type PlaceWidgetProps, type WidgetFrame } from './frame';
import { Label } from './Label';
import { BODY_STYLE, FILL_ROW_STYLE, ROW_STYLE } from './layoutStyles';
import { NoDataWidget } from './MessageWidget';
import { WidgetCard } from './WidgetCard';

const MAX_SYMBOL_SIZE = 72;
const SYMBOL_WIDTH_FRACTION = 0.38;
const MIN_TEMPERATURE_HEIGHT = 40;

interface WeatherSymbolProps {
  frame: WidgetFrame;
  symbolCode: string;
  size: number;
}

function WeatherSymbol({ frame, symbolCode, size }: WeatherSymbolProps): ReactElement {
  const elements = getSymbolShapes(symbolCode).map(({ path, color, strokeWidth, transform }) =>
    createSvgElement('path', {
      d: path,
      transform,
      [strokeWidth ? 'stroke' : 'fill']: frame.palette[color],
      'stroke-width': strokeWidth,
    }),
  );
  return <Drawing width={size} height={size} viewBoxSize={SYMBOL_SIZE} elements={elements} />;
}

export function OverviewWidget(props: PlaceWidgetProps): ReactElement {
  const { frame, place, labels, ageText, now } = props;
  const conditions = getTimelineValue(place.conditions, now);
  if (!conditions) return <NoDataWidget {...props} />;

  const { temperature, symbol, condition, high, low } = conditions;
  const { body, textScale } = frame;
  const lineHeight = getTextHeight('body', textScale);
  const hasCondition = body.height >= MIN_TEMPERATURE_HEIGHT + 2 * lineHeight;
  const height = body.height - (hasCondition ? 2 : 1) * lineHeight;
  const symbolSize = Math.floor(
    Math.min(height, body.width * SYMBOL_WIDTH_FRACTION, MAX_SYMBOL_SIZE),
  );
  const fontSize = fitFontSize(temperature, 'display', { width: body.width - symbolSize, height });
  return (
    <WidgetCard
      frame={frame}
      title={place.name}
      ageText={ageText}
      spokenTexts={[temperature, condition, `${labels.high} ${high}`, `${labels.low} ${low}`]}
      url={place.url}
    >
      <FlexWidget style={{ ...BODY_STYLE, ...ROW_STYLE }}>
        <FlexWidget style={FILL_ROW_STYLE}>
          <Label
            frame={frame}
            text={temperature}
            variant="display"
            style={{ fontSize, letterSpacing: -1 }}
          />
        </FlexWidget>
        <WeatherSymbol frame={frame} symbolCode={symbol} size={symbolSize} />
      </FlexWidget>
      {hasCondition && <Label frame={frame} text={condition} color="textSecondary" />}
      <FlexWidget style={ROW_STYLE}>
        <Label frame={frame} text={high} variant="title" color="temperatureHigh" />
        <Label frame={frame} text="/" color="textSecondary" />
        <Label frame={frame} text={low} variant="title" color="temperatureLow" />
      </FlexWidget>
    </WidgetCard>
  );
}
