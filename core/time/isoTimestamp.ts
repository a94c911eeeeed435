import { z } from 'zod';

/** Parses an ISO 8601 date and time with a UTC offset into a `Timestamp`. */
export const isoTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text));
