import type { CareBasics, PlantType } from '../plant';

/** One authority's statement about a species or a genus. */
interface PetListing {
  authority: string;
  taxon: string;
  /** `disputed` marks a non-toxic listing that another source contradicts or cannot confirm. */
  verdict: 'toxic' | 'non_toxic' | 'disputed';
  /** The animals that the verdict covers; empty where the authority names none. */
  pets: readonly ('cats' | 'dogs')[];
}

export interface Species extends CareBasics {
  /** Stored in users' plant records, so it must not change once released. */
  speciesId: string;
  /** A binomial, a cultivar, or the bare genus for plants that are sold by genus. */
  scientificName: string;
  /** The first is the display name. */
  commonNames: readonly [string, ...string[]];
  formerNames: readonly string[];
  family: string;
  plantType: PlantType;
  /**
   * A user-facing sentence naming who says so. For `unknown` it is a caution about a toxic
   * relative, or null.
   */
  petSafetyAuthority: string | null;
  /** The evidence from which `petSafe` follows. */
  petListings: readonly PetListing[];
  /** Popularity; 1 is the most widely kept. */
  rank: number;
  /** One user-facing sentence on how to recognize the plant. */
  description: string;
}
