import type { SpeciesProfile } from '@sunsill/core';

/** Passed unchanged between the screens on which a species is selected. */
export interface SpeciesSelectionParams {
  photoFileName?: string;
  /** Returns the selection to the open Plant Form instead of opening a new one. */
  isSpeciesChange?: boolean;
}

export type AddPlantRoutes = {
  AddPlant: undefined;
  IdentifyResults: SpeciesSelectionParams & { photoFileName: string };
  SpeciesSearch: SpeciesSelectionParams;
  /** `commonName` is a typed name that the catalog does not have. */
  PlantTypePicker: SpeciesSelectionParams & { commonName?: string };
  /** Edits `plantId` or adds a plant. A new `profile` changes the open form's species. */
  PlantForm:
    | { plantId: string; profile?: SpeciesProfile; photoFileName?: string }
    | { plantId?: undefined; profile: SpeciesProfile; photoFileName?: string };
};
