import { z } from 'zod';

export const PLANT_TYPES = [
  'succulent',
  'fern',
  'palm',
  'trailing',
  'flowering',
  'herb',
  'other',
] as const;
export type PlantType = (typeof PLANT_TYPES)[number];

export const LIGHT_LEVELS = ['low', 'medium', 'bright_indirect', 'direct'] as const;

export const WATERING_LEVELS = ['low', 'medium', 'high'] as const;
export type WateringLevel = (typeof WATERING_LEVELS)[number];

export const PET_SAFETY_LEVELS = ['safe', 'toxic', 'unknown'] as const;
export type PetSafety = (typeof PET_SAFETY_LEVELS)[number];

export const careBasicsSchema = z.object({
  light: z.enum(LIGHT_LEVELS),
  watering: z.enum(WATERING_LEVELS),
  petSafe: z.enum(PET_SAFETY_LEVELS),
});
export type CareBasics = z.infer<typeof careBasicsSchema>;
