import { z } from 'zod';

import { daySchema, timestampSchema } from '../calendar';
import { careBasicsSchema, PLANT_TYPES } from '../plant';
import { createNameSchema } from '../text';
import { baseRecordSchema, mediaFileNameSchema, recordIdSchema } from './base.schema';

export const NICKNAME_MAX_LENGTH = 40;
export const SPECIES_NAME_MAX_LENGTH = 80;

export const PLANT_ORIGINS = ['bought', 'gift', 'cutting', 'unknown'] as const;
export const DISPLAY_MODES = ['illustration', 'photo'] as const;

/** Fields whose value the app suggests from the species until the user overrides it. */
export const SUGGESTED_FIELDS = [
  'nickname',
  'plantType',
  'light',
  'watering',
  'petSafe',
  'illustrationId',
] as const;

const slugSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const plantSchema = baseRecordSchema.extend({
  ...careBasicsSchema.shape,
  nickname: createNameSchema(NICKNAME_MAX_LENGTH),
  speciesId: slugSchema.nullable(),
  scientificName: createNameSchema(SPECIES_NAME_MAX_LENGTH).nullable(),
  commonName: createNameSchema(SPECIES_NAME_MAX_LENGTH).nullable(),
  /** True when the species came from identification, which makes a suggested `safe` conditional. */
  isPhotoMatch: z.boolean(),
  /** The toxic species that identification could not rule out. Non-null blocks a suggested `safe`. */
  toxicLookalikeId: slugSchema.nullable(),
  overriddenFields: z.array(z.enum(SUGGESTED_FIELDS)).max(SUGGESTED_FIELDS.length),
  plantType: z.enum(PLANT_TYPES),
  roomId: recordIdSchema.nullable(),
  origin: z.enum(PLANT_ORIGINS),
  acquiredOn: daySchema.nullable(),
  illustrationId: slugSchema,
  potId: slugSchema,
  displayMode: z.enum(DISPLAY_MODES),
  photoFileName: mediaFileNameSchema.nullable(),
  cutoutFileName: mediaFileNameSchema.nullable(),
  /** The local day of `createdAt`. No task is due before it. */
  addedOn: daySchema,
  createdAt: timestampSchema,
});
export type Plant = z.infer<typeof plantSchema>;
