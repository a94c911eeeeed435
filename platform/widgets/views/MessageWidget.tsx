import type { ReactElement } from 'react';
import type { WidgetMessage, WidgetPlace } from '../../../core/widgets/snapshot';
import { getTextHeight, type PlaceWidgetProps, type WidgetFrame } from './frame';
import { Label } from './Label';
import { WidgetCard } from './WidgetCard';

const APP_NAME = 'Nieselo';
/** The lines of the longest message. With less room, the text is set smaller. */
const FULL_LINE_COUNT = 5;

interface MessageWidgetProps {
  frame: WidgetFrame;
  message: WidgetMessage;
  place?: WidgetPlace;
}

export function MessageWidget({
  frame,
  message: { title, body },
  place,
}: MessageWidgetProps): ReactElement {
  const isCompact = frame.body.height < FULL_LINE_COUNT * getTextHeight('body', frame.textScale);
  return (
    <WidgetCard
      frame={frame}
      title={place?.name ?? APP_NAME}
      spokenTexts={[title, body]}
      url={place?.url}
    >
      <Label frame={frame} text={title} variant={isCompact ? 'title' : 'reading'} maxLines={2} />
      <Label
        frame={frame}
        text={body}
        variant={isCompact ? 'caption' : 'body'}
        color="textSecondary"
        maxLines={3}
      />
    </WidgetCard>
  );
}

export function NoDataWidget({ frame, place, labels }: PlaceWidgetProps): ReactElement {
  return <MessageWidget frame={frame} message={labels.noData} place={place} />;
}
