import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme';
import { SectionHeading, Text } from '../../../shared/ui';
import type { PlantRow } from '../plantRows';

export function PlantCount({ row }: { row: PlantRow }) {
  const { t } = useTranslation('shelf');
  return (
    <Text variant="detail" color="textSecondary">
      {t('plantCount', { count: row.section.plants.length })}
    </Text>
  );
}

export function GroupHeading({ title, row }: { title: string; row: PlantRow }) {
  return (
    <View style={[styles.heading, row.sectionIndex > 0 && styles.separated]}>
      <SectionHeading title={title} action={<PlantCount row={row} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  separated: { paddingTop: spacing.md },
});
