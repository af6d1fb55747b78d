export type AddPlantRoutes = {
  AddPlant: undefined;
  IdentifyResults: { photoFileName: string };
  SpeciesSearch: { photoFileName?: string };
  PlantTypePicker: { photoFileName?: string };
  PlantForm: { plantId: string };
};
