import { useTranslation } from 'react-i18next';

import { WindowScene } from '../../../shared/art';
import { useThemeName } from '../../../shared/theme';
import { Button, EmptyState, Header, Screen, ScrollContent } from '../../../shared/ui';

const SCENE_WIDTH = 236;

export function EmptyShelf({ onAddPlant }: { onAddPlant: () => void }) {
  const { t } = useTranslation('shelf');
  const variant = useThemeName() === 'evening' ? 'evening' : 'day';
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollContent>
        <EmptyState
          image={<WindowScene width={SCENE_WIDTH} variant={variant} />}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button icon="plus" title={t('addPlant')} onPress={onAddPlant} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
