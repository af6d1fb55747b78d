import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../../shared/ui';

export function SuggestedMark() {
  const { t } = useTranslation('plantForm');
  return (
    <Row gap="xxs">
      <Icon name="creation" size={13} color="action" />
      <Text variant="caption" color="action" maxFontSizeMultiplier={1.3}>
        {t('suggested')}
      </Text>
    </Row>
  );
}
