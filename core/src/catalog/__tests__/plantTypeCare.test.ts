import { PLANT_TYPES } from '../../plant';
import { getPlantTypeCare } from '../plantTypeCare';

describe('getPlantTypeCare', () => {
  it.each(PLANT_TYPES)('leaves pet safety unknown for %s', plantType => {
    expect(getPlantTypeCare(plantType).petSafe).toBe('unknown');
  });

  it('gives a succulent direct light and little water', () => {
    expect(getPlantTypeCare('succulent')).toMatchObject({ light: 'direct', watering: 'low' });
  });

  it('gives a fern medium light and frequent water', () => {
    expect(getPlantTypeCare('fern')).toMatchObject({ light: 'medium', watering: 'high' });
  });
});
