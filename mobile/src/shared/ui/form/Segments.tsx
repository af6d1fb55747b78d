import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './ChipGroup';

/** A single choice among two to four short options on one line. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={option.value}
            label={option.title}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.action }]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={contentColor} />}
            <Text
              variant="label"
              color={contentColor}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.md, flexDirection: 'row' },
  segment: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  title: { flexShrink: 1 },
});
