import type { PlantDraft } from '@sunsill/core';
import type { UseFormReturn } from 'react-hook-form';

import type { PlantFormValues } from './plantForm.schema';

type FormMethods = Pick<UseFormReturn<PlantFormValues>, 'getValues' | 'setValue' | 'trigger'>;

/** Sets only the changed fields, so that a keystroke does not re-render the whole form. */
export function setPlantValues(
  { getValues, setValue, trigger }: FormMethods,
  plant: PlantDraft,
): void {
  const fields = Object.keys(plant) as (keyof PlantDraft)[];
  for (const field of fields.filter(name => plant[name] !== getValues(`plant.${name}`))) {
    setValue(`plant.${field}`, plant[field], { shouldDirty: true });
  }
  // `shouldValidate` would run the resolver once for each of the plant's fields.
  void trigger('plant.nickname');
}
