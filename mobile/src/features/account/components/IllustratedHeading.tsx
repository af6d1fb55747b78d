import { StyleSheet } from 'react-native';

import { spacing } from '../../../shared/theme';
import { Column, Text } from '../../../shared/ui';
import { ShelfIllustration } from './ShelfIllustration';

interface IllustratedHeadingProps {
  title: string;
  subtitle?: string | null;
}

export function IllustratedHeading({ title, subtitle }: IllustratedHeadingProps) {
  return (
    <Column gap="xs" style={styles.heading}>
      <ShelfIllustration />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.xs } });
