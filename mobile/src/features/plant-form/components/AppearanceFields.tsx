import { useTranslation } from 'react-i18next';

import { ILLUSTRATION_IDS, PlantArt, POT_IDS, ShelfPlank } from '../../../shared/art';
import { Column, Row } from '../../../shared/ui';
import { usePlantField } from '../hooks/usePlantField';
import { useSuggestedField } from '../hooks/useSuggestedField';
import { ArtPicker } from './ArtPicker';
import { PhotoField } from './PhotoField';

const ART_SIZE = 148;
const PLANK_WIDTH = 254;

/** A preview of the plant beside its photo, above the illustration and pot pickers. */
export function AppearanceFields() {
  const { t } = useTranslation(['plantForm', 'art']);
  const illustration = useSuggestedField('illustrationId');
  const pot = usePlantField('plant.potId');
  const { illustrationId, potId } = illustration.plant;
  return (
    <Column gap="sm">
      <Column align="center">
        <Row align="flex-end">
          <PlantArt illustrationId={illustrationId} potId={potId} size={ART_SIZE} />
          <PhotoField />
        </Row>
        <ShelfPlank width={PLANK_WIDTH} />
      </Column>
      <Row gap="sm" align="stretch">
        <ArtPicker
          label={t('illustration')}
          ids={ILLUSTRATION_IDS}
          getTitle={id => t(`art:illustration.${id}`)}
          getArt={id => ({ illustrationId: id, potId })}
          value={illustrationId}
          suggestedValue={illustration.suggestedValue}
          onChange={illustration.setValue}
        />
        <ArtPicker
          label={t('pot')}
          ids={POT_IDS}
          getTitle={id => t(`art:pot.${id}`)}
          getArt={id => ({ illustrationId, potId: id })}
          value={potId}
          onChange={pot.onChange}
        />
      </Row>
    </Column>
  );
}
