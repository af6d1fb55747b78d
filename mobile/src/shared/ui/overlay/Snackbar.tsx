import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useColors } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export interface SnackbarOptions {
  message: string;
  isError?: boolean;
  action?: { title: string; onPress: () => void };
}

interface SnackbarProps {
  options: SnackbarOptions;
  topOffset: number;
  onDismiss: () => void;
}

export function Snackbar({ options, topOffset, onDismiss }: SnackbarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const top = useSafeAreaInsets().top + topOffset + spacing.xs;
  const { message, isError, action } = options;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(options.message);
    const duration = options.action || options.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(onDismiss, duration);
    return () => clearTimeout(timer);
  }, [options, onDismiss]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  const backgroundColor = isError ? colors.alert : colors.text;
  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(150)}
      style={[styles.bar, { top, backgroundColor }]}
    >
      <Text variant="label" color="onAccent" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.title} onPress={runAction} style={styles.action}>
          <Text variant="strong" color="onAccent">
            {action.title}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        variant="plain"
        color="onAccent"
        label={t('dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    left: spacing.md,
    padding: 6,
    paddingLeft: spacing.lg,
    position: 'absolute',
    right: spacing.md,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.xs },
  action: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
