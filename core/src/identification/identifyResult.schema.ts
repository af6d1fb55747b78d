import { z } from 'zod';

import { careBasicsSchema } from '../plant';

export const MAX_SUGGESTIONS = 3;
export const LOW_CONFIDENCE_THRESHOLD = 0.3;

const probabilitySchema = z.number().min(0).max(1);

const photoCreditSchema = z.object({
  author: z.string(),
  license: z.string(),
  sourceUrl: z.string(),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

const suggestionSchema = careBasicsSchema.extend({
  speciesId: z.string(),
  scientificName: z.string(),
  commonName: z.string(),
  confidence: probabilitySchema,
  /** Paths relative to the server's base URL. */
  referencePhotoUrls: z.array(z.string()),
  /** One credit per entry of `referencePhotoUrls`, in the same order. */
  referencePhotoCredits: z.array(photoCreditSchema),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const identifyResultSchema = z.object({
  /** In descending confidence; empty when the photo shows no plant. */
  suggestions: z.array(suggestionSchema).max(MAX_SUGGESTIONS),
  /** The probability summed over all toxic species. */
  toxicProbability: probabilitySchema,
  /** The most probable toxic species, or null when the match is certain enough to prefill `safe`. */
  toxicLookalikeId: z.string().nullable(),
});
export type IdentifyResult = z.infer<typeof identifyResultSchema>;
