import type { CareAction, CareType } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '../../../shared/theme';
import { Icon, type IconName, Text, Touchable } from '../../../shared/ui';

const ACTION_ICONS: Record<CareAction, IconName> = {
  done: 'check-bold',
  skipped: 'skip-next-outline',
  snoozed: 'alarm-snooze',
};

interface TaskActionButtonProps {
  action: CareAction;
  type: CareType;
  /** Completes the accessible name: "Water Monty". */
  taskName: string;
  onPress: (action: CareAction) => void;
}

/** An icon above its title. The `done` button is filled with the color of the care type. */
export function TaskActionButton({ action, type, taskName, onPress }: TaskActionButtonProps) {
  const { t } = useTranslation('today');
  const colors = useColors();
  const title = t(`action.${action}`);
  const isFilled = action === 'done';
  const contentColor = isFilled ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      label={t('actionLabel', { action: title, taskName })}
      onPress={() => onPress(action)}
      style={isFilled ? [styles.filled, { backgroundColor: colors[type] }] : styles.plain}
    >
      <Icon name={ACTION_ICONS[action]} color={contentColor} />
      <Text variant="caption" color={contentColor} maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center', flexGrow: 1, justifyContent: 'flex-end', padding: spacing.xxs },
  filled: {
    alignItems: 'center',
    borderRadius: radius.md,
    justifyContent: 'center',
    minWidth: 52,
    padding: spacing.xs,
  },
});
