import { z } from 'zod';
import { isoTimestampSchema } from '../../time/isoTimestamp';

// The ranges exclude only values that cannot be weather, such as a -9999 fill value.
const temperatureSchema = z.number().min(-100).max(70);
const windSpeedSchema = z.number().min(0).max(150);

const periodSchema = z.object({
  summary: z.object({ symbol_code: z.string() }).optional(),
  details: z.object({
    precipitation_amount: z.number().min(0).max(2000),
    air_temperature_min: temperatureSchema.optional(),
    air_temperature_max: temperatureSchema.optional(),
  }),
});

const timeStepSchema = z.object({
  time: isoTimestampSchema,
  data: z.object({
    instant: z.object({
      details: z.object({
        air_temperature: temperatureSchema,
        wind_speed: windSpeedSchema,
        wind_speed_of_gust: windSpeedSchema.optional(),
        wind_from_direction: z.number().min(0).max(360),
        cloud_area_fraction: z.number().min(0).max(100),
      }),
    }),
    next_1_hours: periodSchema.optional(),
    next_6_hours: periodSchema.optional(),
  }),
});

export type TimeStep = z.infer<typeof timeStepSchema>;

function isAscending(steps: readonly TimeStep[]): boolean {
  return steps.every((step, index) => step.time > (steps[index - 1]?.time ?? -Infinity));
}

export const locationForecastSchema = z.object({
  properties: z.object({
    timeseries: z.array(timeStepSchema).refine(isAscending, 'expected ascending times'),
  }),
});
