import { getNightIntervals } from '../forecast/sun';
import {
  createChartContext,
  getVisibleSpan,
  type ChartContext,
  type HorizontalSpan,
  type MeteogramInput,
} from './chartContext';
import { createColumns, type ChartColumn } from './columns';
import { createAreaPath, createSeries } from './curves';
import { removeOverlappingLabels, type ChartLabel } from './labels';
import { createPrecipitationLayer, type PrecipitationLayer } from './precipitationLayer';
import { createTemperatureLayer, type TemperatureLayer } from './temperatureLayer';
import { createTimeAxis, type TimeAxis } from './timeAxis';
import { createWindLayer, type WindLayer } from './windLayer';

/** The thickness of the cloud band under a clear sky. */
const MIN_CLOUD_BAND_HEIGHT = 0.6;

/** Everything that the chart draws, in points from its top left corner. */
export interface MeteogramGeometry {
  context: ChartContext;
  timeAxis: TimeAxis;
  nights: HorizontalSpan[];
  columns: ChartColumn[];
  cloudBandPath: string;
  temperature: TemperatureLayer;
  precipitation: PrecipitationLayer;
  wind: WindLayer;
  thresholds: ChartLabel[];
  /** The thresholds and ticks that fit beside the plot. */
  valueAxisLabels: ChartLabel[];
}

function createCloudBandPath(context: ChartContext): string {
  const { center, height } = context.lanes.cloud;
  const getRadius = (cloudPct: number): number =>
    Math.max(MIN_CLOUD_BAND_HEIGHT, (height * cloudPct) / 100) / 2;
  return createAreaPath(
    createSeries(context, (hour) => hour.cloudPct),
    (cloudPct) => center - getRadius(cloudPct),
    (cloudPct) => center + getRadius(cloudPct),
  );
}

/** At least one of `input.hours` must lie in `input.range`. */
export function createMeteogram(input: MeteogramInput): MeteogramGeometry {
  const context = createChartContext(input);
  const nights = getNightIntervals(context.place, context.interval);
  const temperature = createTemperatureLayer(context);
  const precipitation = createPrecipitationLayer(context);
  const wind = createWindLayer(context);
  const thresholds = [...temperature.thresholds, ...precipitation.thresholds, ...wind.thresholds];
  return {
    context,
    timeAxis: createTimeAxis(context),
    nights: nights.map((night) => getVisibleSpan(context, night)),
    columns: createColumns(context, nights),
    cloudBandPath: createCloudBandPath(context),
    temperature,
    precipitation,
    wind,
    thresholds,
    valueAxisLabels: removeOverlappingLabels([
      ...thresholds,
      ...precipitation.ticks,
      ...wind.ticks,
    ]),
  };
}
