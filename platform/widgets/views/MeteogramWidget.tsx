import type { ReactElement } from 'react';
import { OverlapWidget } from 'react-native-android-widget';
import { clamp } from '../../../core/math';
import type { ChartLabel } from '../../../core/widgets/snapshot';
import { getTimelineValue } from '../../../core/widgets/timeline';
import type { ColorToken } from '../../../theme';
import { Drawing } from './Drawing';
import {
  getTextHeight,
  type PlaceWidgetProps,
  type TextStyleName,
  type WidgetFrame,
} from './frame';
import { Label } from './Label';
import { NoDataWidget } from './MessageWidget';
import { createPlot, drawMeteogram } from './meteogramDrawing';
import { WidgetCard } from './WidgetCard';

/** Wider than any character of a label, in dp. */
const LABEL_CHARACTER_WIDTH = 9;
const LABEL_GAP = 2;

interface PlotLabelProps {
  frame: WidgetFrame;
  text: string;
  variant: TextStyleName;
  color: ColorToken;
  centerX: number;
  top: number;
}

function PlotLabel({ centerX, top, ...labelProps }: PlotLabelProps): ReactElement {
  const { frame, text } = labelProps;
  const width = text.length * LABEL_CHARACTER_WIDTH * frame.textScale;
  const marginLeft = clamp(centerX - width / 2, 0, frame.body.width - width);
  return (
    <Label {...labelProps} style={{ width, marginLeft, marginTop: top, textAlign: 'center' }} />
  );
}

export function MeteogramWidget(props: PlaceWidgetProps): ReactElement {
  const { frame, place, labels, ageText, now } = props;
  const { meteogram } = place;
  const viewport = getTimelineValue(meteogram.viewports, now);
  const conditions = getTimelineValue(place.conditions, now);
  if (!viewport || !conditions) return <NoDataWidget {...props} />;

  const { high, low } = viewport;
  const plot = createPlot(viewport, frame);

  function renderExtreme({ x, text }: ChartLabel, color: ColorToken): ReactElement {
    const top =
      plot.toY(meteogram.curve[x] ?? 0) - getTextHeight('title', frame.textScale) - LABEL_GAP;
    return (
      <PlotLabel
        frame={frame}
        text={text}
        variant="title"
        color={color}
        centerX={plot.toX(x)}
        top={top}
      />
    );
  }

  function renderTick({ x, text }: ChartLabel): ReactElement {
    return (
      <PlotLabel
        key={x}
        frame={frame}
        text={text}
        variant="caption"
        color="textSecondary"
        centerX={plot.toX(x)}
        top={plot.height + LABEL_GAP}
      />
    );
  }

  return (
    <WidgetCard
      frame={frame}
      title={`${place.name} · ${labels.meteogramRange}`}
      accessory={<Label frame={frame} text={conditions.temperature} variant="reading" />}
      ageText={ageText}
      spokenTexts={[
        `${labels.now} ${conditions.temperature}`,
        `${labels.high} ${high.text}`,
        `${labels.low} ${(low ?? high).text}`,
        getTimelineValue(place.rain, now)?.shortText,
      ]}
      url={place.url}
    >
      <OverlapWidget style={frame.body}>
        <Drawing {...frame.body} elements={drawMeteogram(meteogram, plot, frame.palette)} />
        {renderExtreme(high, 'temperatureHigh')}
        {low && renderExtreme(low, 'temperatureLow')}
        {meteogram.ticks.filter(({ x }) => x > viewport.minX && x < viewport.maxX).map(renderTick)}
      </OverlapWidget>
    </WidgetCard>
  );
}
