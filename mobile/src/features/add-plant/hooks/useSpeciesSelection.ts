import type { SpeciesProfile } from '@sunsill/core';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../../shared/navigation';
import type { SpeciesSelectionParams } from '../../../shared/navigation/addPlantRoutes';

/** Returns a function that passes the selected profile and the photo to the Plant Form. */
export function useSpeciesSelection({ photoFileName, isSpeciesChange }: SpeciesSelectionParams) {
  const navigation = useAppNavigation();
  return useCallback(
    (profile: SpeciesProfile) => {
      Keyboard.dismiss();
      const params = { profile, photoFileName };
      if (isSpeciesChange) navigation.popTo('PlantForm', params, { merge: true });
      else navigation.navigate('PlantForm', params);
    },
    [isSpeciesChange, navigation, photoFileName],
  );
}
