import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { VerifiedIdentity } from '../../account/account.service';
import { ApiError } from '../../http/apiError';

export interface TokenIdentity extends VerifiedIdentity {
  nonce: string | undefined;
  expiresAt: Date;
}

export interface IdentityTokenVerifier {
  /** Checks signature, issuer, audience and expiry. The caller checks for replay. */
  verifyIdentityToken(identityToken: string): Promise<TokenIdentity>;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  /** Apple sends a boolean or its string form. */
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
});
export type IdentityClaims = z.infer<typeof claimsSchema>;

interface VerifierOptions {
  provider: 'apple' | 'google';
  keysUrl: URL;
  issuers: string[];
  audiences: string[];
  isEmailTrusted(claims: IdentityClaims): boolean;
}

export function createTokenError(reason: string): ApiError {
  return new ApiError('identity_token_invalid', `The identity token was refused: ${reason}.`);
}

function convertVerificationError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof errors.JWTExpired) return createTokenError('it has expired');
  if (error instanceof errors.JWTClaimValidationFailed) {
    return createTokenError(`its "${error.claim}" claim is not accepted`);
  }
  return createTokenError('it is not signed by the provider');
}

/** Distinguishes an outage of the provider, which the client can retry, from an unknown key. */
function createKeyResolver(keysUrl: URL): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(keysUrl);
  return (header, token) =>
    resolveKey(header, token).catch(cause => {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new ApiError('service_unavailable', 'The identity provider is unreachable.', { cause });
    });
}

export function createIdentityTokenVerifier(options: VerifierOptions): IdentityTokenVerifier {
  const resolveKey = createKeyResolver(options.keysUrl);
  return {
    async verifyIdentityToken(identityToken) {
      const { payload } = await jwtVerify(identityToken, resolveKey, {
        algorithms: ['RS256'],
        issuer: options.issuers,
        audience: options.audiences,
      }).catch(error => {
        throw convertVerificationError(error);
      });

      const claims = claimsSchema.safeParse(payload).data;
      if (!claims) throw createTokenError('a claim is missing or malformed');
      return {
        provider: options.provider,
        subject: claims.sub,
        email: claims.email || null,
        isEmailTrusted: options.isEmailTrusted(claims),
        nonce: claims.nonce,
        expiresAt: new Date(claims.exp * 1000),
      };
    },
  };
}
