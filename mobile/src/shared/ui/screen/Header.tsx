import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { useSnackbarOffset } from '../overlay/SnackbarProvider';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Tile } from '../Tile';

const TITLE_ROW_HEIGHT = MIN_TOUCH_SIZE + spacing.xs;

interface HeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
  /** Controls below the title, such as segments or a search field. */
  children?: ReactNode;
}

export function Header({ title, subtitle, hasBackButton, actions, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // On a tab's first screen the snackbar covers the title instead of the first row of content.
  useSnackbarOffset(hasBackButton ? spacing.sm + TITLE_ROW_HEIGHT + spacing.md : 0);

  return (
    <Tile style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Row gap="md" style={styles.titleRow}>
        {hasBackButton && (
          <IconButton icon="arrow-left" label={t('back')} onPress={navigation.goBack} />
        )}
        <Column fill style={!hasBackButton && styles.leadingTitle}>
          <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="detail" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Row gap="sm">{actions}</Row>
      </Row>
      {children}
    </Tile>
  );
}

const styles = StyleSheet.create({
  header: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    gap: spacing.md,
    // Moves the top and side borders off the screen.
    marginHorizontal: -1,
    marginTop: -1,
    paddingBottom: spacing.md,
    zIndex: 1,
  },
  titleRow: { minHeight: TITLE_ROW_HEIGHT },
  leadingTitle: { paddingLeft: spacing.xs },
});
