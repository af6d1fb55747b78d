import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation';
import { Header, IconButton, Screen, SectionTile } from '../../../shared/ui';
import { selectRecord, useAppSelector } from '../../../store';
import { CutoutBanner } from '../../cutouts';
import { JournalTimeline, type JournalTimelineHandle } from '../../journal';
import { MissingWateringBanner, NextCareTile, PlantSchedulesTile } from '../../schedules';
import { CareSummary, PetSafetyDetails } from '../../species';
import { DeletedPlantNotice } from '../components/DeletedPlantNotice';
import { PlantFactsTile } from '../components/PlantFactsTile';
import { PlantHero } from '../components/PlantHero';
import { useDeletePlant } from '../hooks/useDeletePlant';

export function PlantDetailScreen({ navigation, route }: ScreenProps<'PlantDetail'>) {
  const { plantId } = route.params;
  const { t } = useTranslation(['plants', 'journal']);
  const plant = useAppSelector(state => selectRecord(state, 'plant', plantId));
  const [deletePlant, isDeleting] = useDeletePlant();
  const timelineRef = useRef<JournalTimelineHandle>(null);

  if (!plant) return isDeleting ? null : <DeletedPlantNotice />;

  const actions = (
    <>
      <IconButton
        icon="notebook-plus-outline"
        color="action"
        label={t('journal:timeline.add')}
        onPress={() => timelineRef.current?.openEntryForm()}
      />
      <IconButton
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => navigation.navigate('PlantForm', { plantId })}
      />
    </>
  );

  return (
    <Screen header={<Header hasBackButton title={plant.nickname} actions={actions} />}>
      <JournalTimeline key={plantId} ref={timelineRef} plantId={plantId}>
        <PlantHero plant={plant} />
        <CutoutBanner plant={plant} />
        <MissingWateringBanner plantId={plantId} />
        <NextCareTile plantId={plantId} />
        <SectionTile title={t('careBasics')}>
          <CareSummary plant={plant} />
          <PetSafetyDetails plant={plant} />
        </SectionTile>
        <PlantSchedulesTile plantId={plantId} />
        <PlantFactsTile plant={plant} onDelete={() => deletePlant(plant)} />
      </JournalTimeline>
    </Screen>
  );
}
