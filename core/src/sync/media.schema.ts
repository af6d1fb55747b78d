import { z } from 'zod';

import { mediaFileNameSchema } from '../records';

export const MISSING_MEDIA_PAGE_SIZE = 1000;

/** Files that a live record references and the server lacks, in ascending order of name. */
export const missingMediaResponseSchema = z.object({
  fileNames: z.array(mediaFileNameSchema),
  hasMore: z.boolean(),
});
export type MissingMediaResponse = z.infer<typeof missingMediaResponseSchema>;

/** Returns the path of a media file relative to the server's base URL. */
export function getMediaUrl(fileName: string): string {
  return `/media/${fileName}`;
}
