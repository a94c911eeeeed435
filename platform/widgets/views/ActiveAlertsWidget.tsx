import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { clamp } from '../../../core/math';
import type { WidgetAlert } from '../../../core/widgets/snapshot';
import { getTimelineValue } from '../../../core/widgets/timeline';
import { SPACING } from '../../../theme';
import { estimateTextWidth, type PlaceWidgetProps, type WidgetFrame } from './frame';
import { Icon } from './Icon';
import { Label } from './Label';
import { BODY_STYLE, FILL_ROW_STYLE, ROW_STYLE } from './layoutStyles';
import { NoDataWidget } from './MessageWidget';
import { WidgetCard } from './WidgetCard';

const MAX_ROW_COUNT = 3;
const MIN_ROW_HEIGHT = 24;
const MAX_ROW_HEIGHT = 52;
const ROW_ICON_SIZE = 20;
const EMPTY_ICON_SIZE = 28;

interface AlertRowProps {
  frame: WidgetFrame;
  alert: WidgetAlert;
  height: number;
}

/** Just the value where the whole text would be cut, because the icon shows the type. */
function getRowText(
  { text, valueText, timeText }: WidgetAlert,
  { body, textScale }: WidgetFrame,
): string {
  const textWidth =
    estimateTextWidth(text, 'reading', textScale) + estimateTextWidth(timeText, 'body', textScale);
  return ROW_ICON_SIZE + 2 * SPACING.sm + textWidth <= body.width ? text : valueText;
}

function AlertRow({ frame, alert, height }: AlertRowProps): ReactElement {
  return (
    <FlexWidget style={{ ...ROW_STYLE, flexGap: SPACING.sm, height }}>
      <Icon frame={frame} name={alert.type} size={ROW_ICON_SIZE} />
      <FlexWidget style={FILL_ROW_STYLE}>
        <Label frame={frame} text={getRowText(alert, frame)} variant="reading" />
      </FlexWidget>
      <Label frame={frame} text={alert.timeText} color="textSecondary" />
    </FlexWidget>
  );
}

function EmptyState({ frame, text }: { frame: WidgetFrame; text: string }): ReactElement {
  return (
    <FlexWidget style={{ ...BODY_STYLE, alignItems: 'center', flexGap: SPACING.xs }}>
      <Icon frame={frame} name="bell" size={EMPTY_ICON_SIZE} />
      <Label frame={frame} text={text} variant="reading" />
    </FlexWidget>
  );
}

export function ActiveAlertsWidget(props: PlaceWidgetProps): ReactElement {
  const { frame, place, labels, ageText, now } = props;
  const alerts = getTimelineValue(place.alerts, now);
  if (!alerts) return <NoDataWidget {...props} />;

  const { items, summary } = alerts;
  const { body, textScale } = frame;
  const rowCount = clamp(Math.floor(body.height / (MIN_ROW_HEIGHT * textScale)), 1, MAX_ROW_COUNT);
  const rowHeight = Math.min(Math.floor(body.height / rowCount), MAX_ROW_HEIGHT);
  const hiddenCount = items.length - rowCount;
  return (
    <WidgetCard
      frame={frame}
      title={`${labels.activeAlerts} · ${place.name}`}
      accessory={
        hiddenCount > 0 && (
          <Label frame={frame} text={`+${hiddenCount}`} variant="title" color="warningText" />
        )
      }
      ageText={ageText}
      spokenTexts={[summary, ...items.map(({ text, timeText }) => `${text}, ${timeText}`)]}
      url={place.url}
    >
      {items.length === 0 && <EmptyState frame={frame} text={summary} />}
      {items.slice(0, rowCount).map((alert, index) => (
        <AlertRow key={index} frame={frame} alert={alert} height={rowHeight} />
      ))}
    </WidgetCard>
  );
}
