import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../shared/ui';
import { usePhotoPicker } from '../hooks/usePhotoPicker';

export function PhotoSourceButtons({ onPicked }: { onPicked: (fileName: string) => unknown }) {
  const { t } = useTranslation('photos');
  const [pickPhoto, isPending] = usePhotoPicker(onPicked);
  const sharedProps = {
    variant: 'tonal',
    isCompact: true,
    isDisabled: isPending,
    style: styles.button,
  } as const;
  return (
    <Row wrap gap="sm">
      <Button
        {...sharedProps}
        icon="camera-outline"
        title={t('camera')}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        {...sharedProps}
        icon="image-outline"
        title={t('gallery')}
        onPress={() => pickPhoto('gallery')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
