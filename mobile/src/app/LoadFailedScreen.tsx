import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, IconCircle, Screen, ScrollContent } from '../shared/ui';

export function LoadFailedScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          image={<IconCircle name="alert-outline" color="alert" size={64} />}
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
        >
          <Button title={t('retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
