import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IdentifyFailureReason } from '../../../api/identify.service';
import { radius } from '../../../shared/theme';
import { Button, EmptyState, Text } from '../../../shared/ui';
import { PhotoSourceButtons, StoredPhoto } from '../../photos';
import { ManualEntryOptions, type ManualEntryRouteName } from './ManualEntryOptions';

interface IdentifyFailureProps {
  reason: IdentifyFailureReason;
  photoFileName: string;
  onRetry: () => void;
  onPhotoChange: (fileName: string) => void;
  onManualEntry: (routeName: ManualEntryRouteName) => void;
}

export function IdentifyFailure({ reason, photoFileName, ...props }: IdentifyFailureProps) {
  const { t } = useTranslation(['addPlant', 'common']);
  const hasOwnTitle = reason === 'noPlant' || reason === 'canceled';
  const needsAnotherPhoto = reason === 'noPlant' || reason === 'invalidPhoto';
  const photo = (
    <StoredPhoto
      fileName={photoFileName}
      resolution="thumbnail"
      label={t('yourPhoto')}
      style={styles.photo}
    />
  );
  return (
    <>
      <EmptyState
        image={photo}
        title={t(`failure.title.${hasOwnTitle ? reason : 'error'}`)}
        message={t(`failure.message.${reason}`)}
      >
        {needsAnotherPhoto ? (
          <PhotoSourceButtons onPicked={props.onPhotoChange} />
        ) : (
          <Button icon="refresh" title={t('common:retry')} onPress={props.onRetry} />
        )}
      </EmptyState>
      <ManualEntryOptions onSelect={props.onManualEntry} />
      <Text variant="detail" color="textSecondary" align="center">
        {t('identify.photoKept')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.card, height: 172, width: 172 } });
