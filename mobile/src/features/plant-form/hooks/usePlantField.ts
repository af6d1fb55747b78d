import { type FieldPath, useController } from 'react-hook-form';

import type { PlantFormValues } from '../plantForm.schema';

export function usePlantField<Name extends FieldPath<PlantFormValues>>(name: Name) {
  const { field, fieldState } = useController<PlantFormValues, Name>({ name });
  return { ...field, error: fieldState.error };
}
