import { useTranslation } from 'react-i18next';

import { SunsillLogo } from '../../../shared/art';
import { useServices } from '../../../shared/hooks';
import { Column, Header, Screen, ScrollContent, SectionTile, Text } from '../../../shared/ui';

export function AboutScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const { device } = useServices();
  return (
    <Screen header={<Header title={t('title')} hasBackButton />}>
      <ScrollContent>
        <Column align="center">
          <SunsillLogo size={104} />
          <Text variant="display">{t('appName')}</Text>
          <Text color="textSecondary">{t('version', { version: device.getAppVersion() })}</Text>
        </Column>
        {t('sections', { returnObjects: true }).map(({ title, text }) => (
          <SectionTile key={title} title={title}>
            <Text color="textSecondary">{text}</Text>
          </SectionTile>
        ))}
      </ScrollContent>
    </Screen>
  );
}
