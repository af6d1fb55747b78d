import { z } from 'zod';

export const accountSchema = z.object({
  id: z.uuid(),
  /** For display only. Null if the identity provider disclosed no address. */
  email: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const deleteAccountResponseSchema = z.object({
  /** True if the Apple token could not be revoked, so the user must unlink the app at Apple. */
  needsManualAppleRevocation: z.boolean(),
});
export type DeleteAccountResponse = z.infer<typeof deleteAccountResponseSchema>;
