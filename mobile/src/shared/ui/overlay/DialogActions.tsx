import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Row } from '../Stack';

export interface DialogActionOptions {
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
}

interface DialogActionsProps extends DialogActionOptions {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogActions(props: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      <Button
        title={props.cancelTitle ?? t('cancel')}
        variant="tonal"
        color="text"
        onPress={props.onCancel}
        style={styles.button}
      />
      <Button
        title={props.confirmTitle}
        color={props.isDestructive ? 'alert' : 'action'}
        onPress={props.onConfirm}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
