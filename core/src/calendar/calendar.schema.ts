import { z } from 'zod';

/** A `YYYY-MM-DD` date in the user's local calendar. String order equals date order. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** An `HH:MM` local wall-clock time. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export type Timestamp = z.infer<typeof timestampSchema>;

export const HEMISPHERES = ['north', 'south'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];
