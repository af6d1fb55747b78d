import { daySchema, plantSchema, recordIdSchema } from '@sunsill/core';
import { z } from 'zod';

import { intervalTextSchema } from '../schedules';

export const plantFormSchema = z.object({
  plant: plantSchema
    .omit({
      id: true,
      updatedAt: true,
      deletedAt: true,
      addedOn: true,
      createdAt: true,
      cutoutFileName: true,
    })
    .overwrite(plant =>
      plant.photoFileName === null ? { ...plant, displayMode: 'illustration' as const } : plant,
    ),
  collectionIds: z.array(recordIdSchema),
  /** Null until the user enters an interval; `getDefaultWaterInterval` applies meanwhile. */
  waterIntervalDays: intervalTextSchema.nullable(),
  lastWateredOn: daySchema.nullable(),
});

export type PlantFormValues = z.input<typeof plantFormSchema>;
export type PlantSubmission = z.output<typeof plantFormSchema>;
