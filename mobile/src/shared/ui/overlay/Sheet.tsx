import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { radius, spacing, useColors } from '../../theme';
import { IconButton } from '../IconButton';
import { SectionHeading } from '../SectionHeading';
import { OverlayPortal } from './OverlayHost';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Rendered in a portal above the navigator, so navigation hooks are unavailable. */
  children: ReactNode;
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

/** A bottom sheet sized to its content. It stays mounted until its closing animation ends. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  useBackButton(isOpen, onClose);
  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  /** Unlike `onChange`, this also runs for a sheet that is dismissed while it is still opening. */
  function handleClosed() {
    if (isOpen) onClose();
  }

  if (!isOpen && !isExpanded) return null;
  return (
    <OverlayPortal isOpen={isOpen}>
      <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.overlay}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + spacing.xxl}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: colors.tileStart }]}
          handleIndicatorStyle={{ backgroundColor: colors.outline }}
          onChange={index => setIsExpanded(index >= 0)}
          onClose={handleClosed}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <SectionHeading
              title={title}
              action={<IconButton icon="close" label={t('close')} onPress={onClose} />}
            />
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
