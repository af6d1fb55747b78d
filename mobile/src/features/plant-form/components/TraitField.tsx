import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import {
  Column,
  Icon,
  IconButton,
  IconCircle,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../shared/ui';
import { describePetSafety, describeTrait, type Trait } from '../../species';
import { usePickerSheet } from '../hooks/usePickerSheet';
import { useSuggestedField } from '../hooks/useSuggestedField';
import { SuggestedMark } from './SuggestedMark';
import { TraitOptions } from './TraitOptions';

export function TraitField({ trait }: { trait: Trait }) {
  const { t } = useTranslation(['plantForm', 'species']);
  const { plant, suggestedValue, isOverridden, setValue, restoreSuggestion } =
    useSuggestedField(trait);
  const { sheetProps, openSheet, selectValue } = usePickerSheet(setValue);
  const label = t(`species:traits.${trait}`);
  const display =
    trait === 'petSafe' ? describePetSafety(plant) : describeTrait(trait, plant[trait]);
  // Without a species, the plant type is the user's own choice.
  const hasSuggestion = trait !== 'plantType' || plant.speciesId !== null;
  const isSuggested = hasSuggestion && !isOverridden;
  return (
    <Row gap="xs">
      <Touchable
        label={t(isSuggested ? 'suggestedValueLabel' : 'valueLabel', {
          field: label,
          value: display.title,
        })}
        accessibilityHint={display.description}
        onPress={openSheet}
        style={styles.row}
      >
        <IconCircle name={display.icon} color={display.color} size={40} />
        <Column fill>
          <Row wrap gap="sm">
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            {isSuggested && <SuggestedMark />}
          </Row>
          <Text variant="strong">{display.title}</Text>
          {trait === 'petSafe' && (
            <Text variant="detail" color="textSecondary">
              {display.description}
            </Text>
          )}
        </Column>
        {!isOverridden && <Icon name="chevron-down" size={22} color="textSecondary" />}
      </Touchable>
      {isOverridden && (
        <IconButton
          icon="restore"
          color="action"
          label={t('restoreLabel', { field: label })}
          onPress={restoreSuggestion}
        />
      )}
      <Sheet title={label} {...sheetProps}>
        <TraitOptions
          trait={trait}
          plant={plant}
          suggestedValue={hasSuggestion ? suggestedValue : null}
          onSelect={selectValue}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.md },
});
