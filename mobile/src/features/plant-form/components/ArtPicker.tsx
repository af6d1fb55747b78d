import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '../../../shared/theme';
import { Column, Icon, Sheet, Text, Touchable } from '../../../shared/ui';
import { usePickerSheet } from '../hooks/usePickerSheet';
import { ArtOptions, type ArtOptionsProps } from './ArtOptions';
import { SuggestedMark } from './SuggestedMark';

export function ArtPicker<Id extends string>(props: ArtOptionsProps<Id>) {
  const { label, ids, getTitle, value, suggestedValue, onChange } = props;
  const colors = useColors();
  const { sheetProps, openSheet, selectValue } = usePickerSheet(onChange);
  const knownId = ids.find(id => id === value);
  const valueTitle = knownId ? getTitle(knownId) : '';
  return (
    <>
      <Touchable
        label={`${label}: ${valueTitle}`}
        onPress={openSheet}
        style={[styles.button, { backgroundColor: colors.control }]}
      >
        <Column fill>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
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
        <ArtOptions {...props} onChange={selectValue} />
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
});
