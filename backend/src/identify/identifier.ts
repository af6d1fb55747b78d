import type { Photo } from '../images/photo';

export interface SpeciesProbability {
  speciesId: string;
  probability: number;
}

export interface Identifier {
  isReady(): boolean;
  /**
   * Returns catalog species in descending probability, or none if the photo shows no plant. What
   * their sum lacks of 1 is the probability of any other plant.
   */
  identify(photo: Photo, signal?: AbortSignal): Promise<SpeciesProbability[]>;
}
