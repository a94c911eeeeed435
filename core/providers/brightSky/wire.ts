import { z } from 'zod';
import { isoTimestampSchema } from '../../time/isoTimestamp';

const frameSchema = z.object({
  timestamp: isoTimestampSchema,
  /** "RADARCOMP::RV::<run time>", parsed to the run time. */
  source: z
    .string()
    .transform((source) => source.split('::').at(-1))
    .pipe(isoTimestampSchema),
});

export const pointRadarSchema = z.object({
  radar: z
    .array(frameSchema.extend({ precipitation_5: z.array(z.array(z.int().min(0).max(32767))) }))
    .min(1),
  latlon_position: z.object({ x: z.number(), y: z.number() }),
});

export const compressedRadarSchema = z.object({
  radar: z.array(frameSchema.extend({ precipitation_5: z.string() })).min(1),
});

export const weatherSchema = z.object({
  weather: z.array(
    z.object({
      timestamp: isoTimestampSchema,
      wind_gust_speed: z.number().min(0).max(150).nullish(),
    }),
  ),
});

export type PointRadarResponse = z.infer<typeof pointRadarSchema>;
export type CompressedRadarResponse = z.infer<typeof compressedRadarSchema>;
export type WeatherResponse = z.infer<typeof weatherSchema>;
