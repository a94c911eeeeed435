import { z } from 'zod';
import { coordinatesSchema } from '../../places/coordinates';

/** The name search sends coordinates as strings, the postal code search as numbers. */
const degreesSchema = z.union([z.number(), z.string().trim().min(1).transform(Number)]);

const locationSchema = z.object({
  lat: degreesSchema.pipe(coordinatesSchema.shape.lat),
  lng: degreesSchema.pipe(coordinatesSchema.shape.lon),
  adminName1: z.string().nullish(),
});

const toponymSchema = locationSchema.extend({
  geonameId: z.int(),
  name: z.string().trim().min(1),
  countryName: z.string().nullish(),
  timezone: z.object({ timeZoneId: z.string().nullish() }).nullish(),
});

const postalAreaSchema = locationSchema.extend({ placeName: z.string().trim().min(1) });

/** Any response may be an error, including one with HTTP 200. */
export const errorStatusSchema = z.object({ status: z.object({ value: z.int() }).optional() });
export const nameSearchSchema = z.object({ geonames: z.array(toponymSchema) });
export const postalCodeSearchSchema = z.object({ postalCodes: z.array(postalAreaSchema) });

export type Toponym = z.infer<typeof toponymSchema>;
export type PostalArea = z.infer<typeof postalAreaSchema>;
