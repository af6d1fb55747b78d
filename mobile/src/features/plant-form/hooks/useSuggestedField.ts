import {
  getSuggestedValues,
  setSuggestedField,
  type SuggestedField,
  type SuggestedValues,
} from '@sunsill/core';
import { useFormContext, useWatch } from 'react-hook-form';

import type { PlantFormValues } from '../plantForm.schema';
import { setPlantValues } from '../setPlantValues';
import { SUGGESTION_SOURCES } from '../suggestionSources';

/** A form field that follows the species until the user overrides it. */
export function useSuggestedField<Field extends SuggestedField>(field: Field) {
  const form = useFormContext<PlantFormValues>();
  const plant = useWatch({
    control: form.control,
    name: 'plant',
    // No other field depends on the nickname, so they skip its keystrokes.
    compute: values => ({ ...values, nickname: field === 'nickname' ? values.nickname : '' }),
  });
  const suggestedValue = getSuggestedValues(plant, SUGGESTION_SOURCES)[field];

  function setValue(value: SuggestedValues[Field]) {
    const editedPlant = setSuggestedField(
      form.getValues('plant'),
      field,
      value,
      SUGGESTION_SOURCES,
    );
    setPlantValues(form, editedPlant);
  }

  return {
    plant,
    suggestedValue,
    // A value also differs from its suggestion once a catalog update has changed the species.
    isOverridden: plant.overriddenFields.includes(field) || plant[field] !== suggestedValue,
    setValue,
    restoreSuggestion: () => setValue(suggestedValue),
  };
}
