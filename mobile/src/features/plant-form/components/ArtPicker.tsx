import { StyleSheet } from 'react-native';

import { PlantArt } from '../../../shared/art';
import { radius, spacing, useColors } from '../../../shared/theme';
import { Column, Icon, Row, Sheet, Text, Touchable } from '../../../shared/ui';
import { usePickerSheet } from '../hooks/usePickerSheet';
import { SheetOption } from './SheetOption';
import { SuggestedMark } from './SuggestedMark';

interface ArtPickerProps {
  label: string;
  options: { value: string; title: string; art: { illustrationId: string; potId: string } }[];
  value: string;
  suggestedValue?: string;
  onChange: (value: string) => void;
}

export function ArtPicker({ label, options, value, suggestedValue, onChange }: ArtPickerProps) {
  const colors = useColors();
  const { sheetProps, openSheet, selectValue } = usePickerSheet(onChange);
  const valueTitle = options.find(option => option.value === value)?.title ?? '';
  const sortedOptions = [
    ...options.filter(option => option.value === suggestedValue),
    ...options.filter(option => option.value !== suggestedValue),
  ];
  return (
    <>
      <Touchable
        label={`${label}: ${valueTitle}`}
        onPress={openSheet}
        style={[styles.button, { backgroundColor: colors.control }]}
      >
        <Column fill>
          <Text variant="label">{label}</Text>
          {value === suggestedValue ? (
            <SuggestedMark />
          ) : (
            <Text variant="caption" color="textSecondary">
              {valueTitle}
            </Text>
          )}
        </Column>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <Sheet title={label} {...sheetProps}>
        <Row wrap align="stretch" role="radiogroup" aria-label={label}>
          {sortedOptions.map(option => (
            <SheetOption
              key={option.value}
              label={option.title}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              <PlantArt {...option.art} size={84} />
              <Text variant="caption" align="center">
                {option.title}
              </Text>
              {option.value === suggestedValue && <SuggestedMark />}
            </SheetOption>
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.md,
    flex: 1,
    flexDirection: 'row',
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  option: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xxs, width: '33.3%' },
});
