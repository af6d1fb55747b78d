export { CareSummary } from './components/CareSummary';
export { PetSafetyBadge } from './components/PetSafetyBadge';
export { PetSafetyDetails } from './components/PetSafetyDetails';
export { TraitRow } from './components/TraitRow';
export { describePetSafety } from './describePetSafety';
export { isToxicToPets } from './isToxicToPets';
export { describeTrait, type Trait, TRAIT_VALUES } from './traits';
