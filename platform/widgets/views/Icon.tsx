import type { ReactElement } from 'react';
import type { ColorToken } from '../../../theme';
import { createSvgElement, Drawing } from './Drawing';
import type { WidgetFrame } from './frame';

const VIEW_BOX_SIZE = 24;

/** Stroked paths. The app's icon components need a React tree, which a widget does not have. */
const ICONS = {
  rainSoon: {
    color: 'primary',
    path: 'M7.5 15a4 4 0 0 1-.4-8 5.6 5.6 0 0 1 10.6 1.1A3.5 3.5 0 0 1 17 15ZM8.5 18.5l-1 2.5M12.5 18.5l-1 2.5M16.5 18.5l-1 2.5',
  },
  frost: {
    color: 'temperatureLow',
    path: 'M12 5.5v13M6.4 8.75l11.2 6.5M6.4 15.25l11.2-6.5M9.8 3.2 12 5.5l2.2-2.3M9.8 20.8l2.2-2.3 2.2 2.3M3.3 9.5l3.1-.75-.9-3.05M20.7 14.5l-3.1.75.9 3.05M3.3 14.5l3.1.75-.9 3.05M20.7 9.5l-3.1-.75.9-3.05',
  },
  heat: {
    color: 'temperatureHigh',
    path: 'M7.5 13.6V5.5a3 3 0 0 1 6 0v8.1a4.5 4.5 0 1 1-6 0ZM10.5 17v-7M17.5 5.5h3M17.5 9.5h3',
  },
  wind: {
    color: 'textPrimary',
    path: 'M3 8.5h8a2.5 2.5 0 1 0-2.3-3.5M3 12.5h15.5a2.8 2.8 0 1 0-2.6-3.9M4.5 16.5H14a2.5 2.5 0 1 1-2.3 3.5',
  },
  heavyRain: {
    color: 'primary',
    path: 'M12 2.8c3.6 3 7 7 7 11.4a7 7 0 0 1-14 0C5 9.8 8.4 5.8 12 2.8ZM15.5 14.7a3.6 3.6 0 0 1-2.8 2.9',
  },
  bell: {
    color: 'textSecondary',
    path: 'M4.5 17.5c1.2-1.6 1.7-4 1.7-7.7a5.8 5.8 0 0 1 11.6 0c0 3.7.5 6.1 1.7 7.7ZM9.8 21h4.4',
  },
} satisfies Record<string, { color: ColorToken; path: string }>;

interface IconProps {
  frame: WidgetFrame;
  name: keyof typeof ICONS;
  size: number;
}

export function Icon({ frame, name, size }: IconProps): ReactElement {
  const { color, path } = ICONS[name];
  const element = createSvgElement('path', {
    d: path,
    stroke: frame.palette[color],
    'stroke-width': 2.1,
  });
  return <Drawing width={size} height={size} viewBoxSize={VIEW_BOX_SIZE} elements={[element]} />;
}
