import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { spacing } from '../../theme';
import { Text } from '../Text';
import { Tile } from '../Tile';
import { OverlayPortal } from './OverlayHost';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Rendered in a portal above the navigator, so navigation hooks are unavailable. */
  children: ReactNode;
}

/** Open while mounted. Centered in the space above the keyboard. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  return (
    <OverlayPortal isOpen>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('close')}
        style={[styles.wrapper, { paddingBottom: spacing.xl + keyboardHeight }]}
        contentContainerStyle={styles.container}
      >
        <Tile role="dialog" aria-label={title} style={styles.tile}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Tile>
      </Modal>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: spacing.lg },
  container: { flexShrink: 1, maxWidth: 380, shadowOpacity: 0, width: '100%' },
  tile: { flexShrink: 1, padding: 0 },
  content: { gap: spacing.lg, padding: spacing.xl },
});
