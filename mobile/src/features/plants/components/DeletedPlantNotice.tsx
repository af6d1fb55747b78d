import { useTranslation } from 'react-i18next';

import { EmptyState, Header, IconCircle, Screen, ScrollContent } from '../../../shared/ui';

export function DeletedPlantNotice() {
  const { t } = useTranslation('plants');
  return (
    <Screen header={<Header hasBackButton title={t('deleted.header')} />}>
      <ScrollContent>
        <EmptyState
          image={<IconCircle name="leaf-off" size={64} />}
          title={t('deleted.title')}
          message={t('deleted.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
