import { StyleSheet } from 'react-native';

import { radius, spacing } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Tile } from './Tile';

interface ActionBannerProps {
  icon: IconName;
  message: string;
  actionTitle: string;
  onPress: () => void;
}

/** A one-row banner with the button that resolves it. */
export function ActionBanner({ icon, message, actionTitle, onPress }: ActionBannerProps) {
  return (
    <Tile tint="action" style={styles.tile}>
      <Row wrap gap="sm">
        <Icon name={icon} color="action" />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        <Button title={actionTitle} variant="tonal" isCompact onPress={onPress} />
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.card, padding: spacing.sm, paddingLeft: spacing.md },
  message: { flexBasis: '38%', flexGrow: 1 },
});
