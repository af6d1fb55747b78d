import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../../shared/theme';
import { IconCircle, Row, Text, Tile, Touchable } from '../../../shared/ui';

const OPTIONS = [
  { routeName: 'SpeciesSearch', titleKey: 'searchByName', icon: 'magnify' },
  { routeName: 'PlantTypePicker', titleKey: 'pickType', icon: 'sprout-outline' },
] as const;

export type ManualEntryRouteName = (typeof OPTIONS)[number]['routeName'];

interface ManualEntryOptionsProps {
  onSelect: (routeName: ManualEntryRouteName) => void;
}

/** The two ways to add a plant without identification. */
export function ManualEntryOptions({ onSelect }: ManualEntryOptionsProps) {
  const { t } = useTranslation('addPlant');
  return (
    <Row gap="md" align="stretch">
      {OPTIONS.map(({ routeName, titleKey, icon }) => (
        <Touchable
          key={routeName}
          label={t(titleKey)}
          onPress={() => onSelect(routeName)}
          style={styles.option}
        >
          <Tile style={styles.tile}>
            <IconCircle name={icon} size={40} />
            <Text variant="label" align="center">
              {t(titleKey)}
            </Text>
          </Tile>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
  tile: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
  },
});
