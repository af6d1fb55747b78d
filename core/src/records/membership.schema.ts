import { v5 as createNameBasedUuid } from 'uuid';
import type { z } from 'zod';

import { daySchema } from '../calendar';
import { baseRecordSchema, recordIdSchema } from './base.schema';

export const membershipSchema = baseRecordSchema.extend({
  plantId: recordIdSchema,
  collectionId: recordIdSchema,
  joinedOn: daySchema,
});
export type Membership = z.infer<typeof membershipSchema>;

/** Derives the id from the pair, so two devices that add the same membership write one record. */
export function getMembershipId(plantId: string, collectionId: string): string {
  return createNameBasedUuid(collectionId, plantId);
}
