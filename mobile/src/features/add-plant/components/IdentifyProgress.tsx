import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../../shared/theme';
import { Button, Column, EmptyState, Spinner } from '../../../shared/ui';
import { StoredPhoto } from '../../photos';
import { Viewfinder } from './Viewfinder';

interface IdentifyProgressProps {
  photoFileName: string;
  onCancel: () => void;
}

export function IdentifyProgress({ photoFileName, onCancel }: IdentifyProgressProps) {
  const { t } = useTranslation(['addPlant', 'common']);
  const image = (
    <Column gap="lg">
      <Viewfinder size={236}>
        <StoredPhoto
          fileName={photoFileName}
          resolution="full"
          label={t('yourPhoto')}
          style={styles.photo}
        />
      </Viewfinder>
      <Spinner size="large" label={t('identify.progress')} />
    </Column>
  );
  return (
    <EmptyState image={image} title={t('identify.progress')} message={t('privacy')}>
      <Button variant="tonal" color="text" title={t('common:cancel')} onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.md, height: 212, width: 212 } });
