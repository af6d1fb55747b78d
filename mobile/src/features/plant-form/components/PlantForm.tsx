import { zodResolver } from '@hookform/resolvers/zod';
import { changeSpecies, type Plant, type SpeciesProfile } from '@sunsill/core';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAsyncAction, useDiscardGuard } from '../../../shared/hooks';
import { spacing } from '../../../shared/theme';
import { Button, Header, Screen, ScrollContent, Tile } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectIsImportingPhoto } from '../../photos';
import { plantFormSchema, type PlantFormValues, type PlantSubmission } from '../plantForm.schema';
import { setPlantValues } from '../setPlantValues';
import { SUGGESTION_SOURCES } from '../suggestionSources';
import { AppearanceFields } from './AppearanceFields';
import { CareSection } from './CareSection';
import { NicknameField } from './NicknameField';
import { OriginSection } from './OriginSection';
import { PlacementSection } from './PlacementSection';
import { SpeciesField } from './SpeciesField';
import { WaterScheduleSection } from './WaterScheduleSection';

interface PlantFormProps {
  initialValues: PlantFormValues;
  /** Undefined for a plant that is being added. */
  storedPlant?: Plant;
  /** Each new value changes the species. */
  profile?: SpeciesProfile;
  /** The photo with which `profile` was selected; it can be retaken during identification. */
  photoFileName?: string;
  onSave: (submission: PlantSubmission) => Promise<void>;
  onSaved: () => void;
}

export function PlantForm({
  initialValues,
  storedPlant,
  profile,
  photoFileName,
  onSave,
  onSaved,
}: PlantFormProps) {
  const { t } = useTranslation(['plantForm', 'common']);
  const form = useForm({
    defaultValues: initialValues,
    mode: 'onChange',
    resolver: zodResolver(plantFormSchema),
  });
  const { formState, getValues, setValue, trigger } = form;
  const isImportingPhoto = useAppSelector(selectIsImportingPhoto);
  const markSaved = useDiscardGuard(formState.isDirty);
  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async submission => {
      await onSave(submission);
      markSaved();
      onSaved();
    }),
  );

  useEffect(() => {
    if (!profile) return;
    const plant = changeSpecies(getValues('plant'), profile, SUGGESTION_SOURCES);
    setPlantValues(
      { getValues, setValue, trigger },
      { ...plant, photoFileName: photoFileName ?? null },
    );
  }, [getValues, photoFileName, profile, setValue, trigger]);

  const saveButton = (
    <Button
      title={t('common:save')}
      // Stays inactive during the transition that closes the screen.
      isLoading={isSaving || isImportingPhoto || formState.isSubmitSuccessful}
      onPress={submitForm}
    />
  );
  return (
    <Screen
      header={<Header title={t(storedPlant ? 'editTitle' : 'addTitle')} hasBackButton />}
      footer={saveButton}
    >
      <FormProvider {...form}>
        <ScrollContent>
          <Tile style={styles.identity}>
            <AppearanceFields />
            <NicknameField plantId={storedPlant?.id} />
            <SpeciesField />
          </Tile>
          <CareSection />
          <WaterScheduleSection storedPlant={storedPlant} />
          <PlacementSection />
          <OriginSection />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { gap: spacing.lg } });
