import type { SpeciesMatch } from '@sunsill/core';

/** Returns the best match's name if another species matched by the same name. */
export function findSharedName([bestMatch, ...otherMatches]: SpeciesMatch[]): string | null {
  if (!bestMatch) return null;
  const isShared = otherMatches.some(({ matchedName }) => matchedName === bestMatch.matchedName);
  return isShared ? bestMatch.matchedName : null;
}
