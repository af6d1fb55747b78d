import type { SpeciesProfile } from '@sunsill/core';
import { useState } from 'react';

import { useServices } from '../../../shared/hooks';
import {
  createOpenPlantAction,
  type ScreenProps,
  useAppNavigation,
} from '../../../shared/navigation';
import {
  selectMemberships,
  selectPlants,
  selectRecord,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { PlantForm } from '../components/PlantForm';
import { createFormValues, createNewPlantValues } from '../initialValues';
import { addPlant, updatePlant } from '../plantForm.thunks';

interface NewPlantFormProps {
  profile: SpeciesProfile;
  photoFileName?: string;
}

type EditPlantFormProps = Partial<NewPlantFormProps> & { plantId: string };

function NewPlantForm({ profile, photoFileName }: NewPlantFormProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [plantId] = useState(useServices().createId);
  const [plantCount] = useState(useAppSelector(selectPlants).length);
  return (
    <PlantForm
      initialValues={createNewPlantValues(profile, photoFileName, plantCount)}
      profile={profile}
      photoFileName={photoFileName}
      onSave={submission => dispatch(addPlant(plantId, submission))}
      onSaved={() => navigation.dispatch(createOpenPlantAction(plantId))}
    />
  );
}

function EditPlantForm({ plantId, profile, photoFileName }: EditPlantFormProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  // Captured on mount: the submission is compared with these, not with later synced versions.
  const [storedPlant] = useState(useAppSelector(state => selectRecord(state, 'plant', plantId)));
  const [memberships] = useState(useAppSelector(selectMemberships));
  if (!storedPlant) return null;

  const collectionIds = memberships
    .filter(membership => membership.plantId === plantId)
    .map(({ collectionId }) => collectionId);
  const initialValues = createFormValues(storedPlant, collectionIds);
  return (
    <PlantForm
      initialValues={initialValues}
      storedPlant={storedPlant}
      profile={profile}
      photoFileName={photoFileName}
      onSave={submission => dispatch(updatePlant(plantId, initialValues, submission))}
      onSaved={navigation.goBack}
    />
  );
}

export function PlantFormScreen({ route: { params } }: ScreenProps<'PlantForm'>) {
  return params.plantId === undefined ? (
    <NewPlantForm {...params} />
  ) : (
    <EditPlantForm {...params} />
  );
}
