import { PlantArt, ShelfPlank } from '../../../shared/art';
import { Column, Row } from '../../../shared/ui';

export function ShelfIllustration() {
  return (
    <Column align="center">
      <Row align="flex-end">
        <PlantArt illustrationId="pilea" potId="teacup" size={64} />
        <PlantArt illustrationId="monstera" potId="terracotta" size={92} />
        <PlantArt illustrationId="aloe" potId="glazed" size={64} />
      </Row>
      <ShelfPlank width={232} />
    </Column>
  );
}
