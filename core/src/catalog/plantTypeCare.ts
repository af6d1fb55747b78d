import type { CareBasics, PlantType } from '../plant';

const CARE_BY_PLANT_TYPE: Record<PlantType, Omit<CareBasics, 'petSafe'>> = {
  succulent: { light: 'direct', watering: 'low' },
  fern: { light: 'medium', watering: 'high' },
  palm: { light: 'bright_indirect', watering: 'medium' },
  trailing: { light: 'bright_indirect', watering: 'medium' },
  flowering: { light: 'bright_indirect', watering: 'medium' },
  herb: { light: 'direct', watering: 'high' },
  other: { light: 'bright_indirect', watering: 'medium' },
};

/** Pet safety is always `unknown`, because every plant type has toxic members. */
export function getPlantTypeCare(plantType: PlantType): CareBasics {
  return { ...CARE_BY_PLANT_TYPE[plantType], petSafe: 'unknown' };
}
