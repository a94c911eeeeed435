import { scaleLinear } from 'd3-scale';
import { createLinePath } from '../../../core/meteogram/curves';
import type { ChartViewport, WidgetMeteogram } from '../../../core/widgets/snapshot';
import type { Palette } from '../../../theme';
import { createSvgElement } from './Drawing';
import { getTextHeight, type WidgetFrame } from './frame';

const CURVE_WIDTH = 3;
/** The lowest point of the curve and the height of a full bar, as fractions of the plot's height. */
const CURVE_BOTTOM_FRACTION = 0.74;
const FULL_BAR_FRACTION = 0.42;
const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 2;
const BAR_RADIUS = 2;
const CURVE_GRADIENT_ID = 'temperature';

/** Converts the chart coordinates of a viewport to dp. */
export interface Plot {
  viewport: ChartViewport;
  height: number;
  /** Clamped to the viewport. */
  toX: (x: number) => number;
  toY: (y: number) => number;
}

/** Leaves a line above the curve for its labels, and a line below the plot for the hours. */
export function createPlot(viewport: ChartViewport, { body, textScale }: WidgetFrame): Plot {
  const { minX, maxX, minY, maxY } = viewport;
  const height = body.height - getTextHeight('body', textScale);
  const curveTop = getTextHeight('title', textScale) + CURVE_WIDTH;
  return {
    viewport,
    height,
    toX: scaleLinear([minX, maxX], [CURVE_WIDTH / 2, body.width - CURVE_WIDTH / 2]).clamp(true),
    toY: scaleLinear([minY, maxY], [height * CURVE_BOTTOM_FRACTION, curveTop]),
  };
}

function drawNights(
  { nights }: WidgetMeteogram,
  { toX, height }: Plot,
  palette: Palette,
): string[] {
  return nights.flatMap(({ startX, endX }) => {
    const width = toX(endX) - toX(startX);
    if (width === 0) return [];
    return createSvgElement('rect', { x: toX(startX), width, height, fill: palette.nightShade });
  });
}

function drawBars({ bars }: WidgetMeteogram, plot: Plot, palette: Palette): string[] {
  const { minX, maxX } = plot.viewport;
  return bars.flatMap((bar, x) => {
    if (bar === 0 || x < minX || x >= maxX) return [];
    const height = Math.max(MIN_BAR_HEIGHT, bar * FULL_BAR_FRACTION * plot.height);
    return createSvgElement('rect', {
      x: plot.toX(x),
      y: plot.height - height,
      width: plot.toX(x + 1) - plot.toX(x) - BAR_GAP,
      height,
      rx: BAR_RADIUS,
      fill: palette.precipitation,
    });
  });
}

/** A gradient of 1 dp turns the curve blue below freezing. */
function drawCurve(
  { curve }: WidgetMeteogram,
  { viewport, toX, toY }: Plot,
  palette: Palette,
): string[] {
  const series = curve
    .map((value, x) => ({ x: toX(x), value }))
    .slice(viewport.minX, viewport.maxX + 1);
  const gradient = createSvgElement(
    'linearGradient',
    {
      id: CURVE_GRADIENT_ID,
      gradientUnits: 'userSpaceOnUse',
      x1: 0,
      x2: 0,
      y1: toY(0),
      y2: toY(0) + 1,
    },
    [
      createSvgElement('stop', { offset: 0, 'stop-color': palette.temperatureLine }),
      createSvgElement('stop', { offset: 1, 'stop-color': palette.temperatureLow }),
    ],
  );
  const path = createSvgElement('path', {
    d: createLinePath(series, toY),
    stroke: `url(#${CURVE_GRADIENT_ID})`,
    'stroke-width': CURVE_WIDTH,
  });
  return [createSvgElement('defs', {}, [gradient]), path];
}

export function drawMeteogram(meteogram: WidgetMeteogram, plot: Plot, palette: Palette): string[] {
  return [
    ...drawNights(meteogram, plot, palette),
    ...drawBars(meteogram, plot, palette),
    ...drawCurve(meteogram, plot, palette),
  ];
}
