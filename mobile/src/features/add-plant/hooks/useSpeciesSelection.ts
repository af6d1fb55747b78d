import type { SpeciesProfile } from '@sunsill/core';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../../shared/navigation';
import type { SpeciesSelectionParams } from '../../../shared/navigation/addPlantRoutes';

/** Returns a function that passes the selected profile to the Plant Form. */
export function useSpeciesSelection({ photoFileName, isSpeciesChange }: SpeciesSelectionParams) {
  const navigation = useAppNavigation();
  return useCallback(
    (profile: SpeciesProfile) => {
      Keyboard.dismiss();
      if (isSpeciesChange) navigation.popTo('PlantForm', { profile }, { merge: true });
      else navigation.navigate('PlantForm', { profile, photoFileName });
    },
    [isSpeciesChange, navigation, photoFileName],
  );
}
