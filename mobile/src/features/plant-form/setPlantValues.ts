import type { PlantDraft } from '@sunsill/core';
import type { UseFormReturn } from 'react-hook-form';

import type { PlantFormValues } from './plantForm.schema';

type FormMethods = Pick<UseFormReturn<PlantFormValues>, 'setValue' | 'trigger'>;

export function setPlantValues({ setValue, trigger }: FormMethods, plant: PlantDraft): void {
  setValue('plant', plant, { shouldDirty: true });
  // `shouldValidate` would run the resolver once for each of the plant's fields.
  void trigger('plant.nickname');
}
