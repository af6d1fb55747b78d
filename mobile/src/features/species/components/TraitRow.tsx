import type { PropsWithChildren } from 'react';

import { Column, IconCircle, Row, Text } from '../../../shared/ui';
import type { TraitDisplay } from '../traits';

export function TraitRow({
  icon,
  color,
  title,
  description,
  children,
}: PropsWithChildren<TraitDisplay>) {
  return (
    <Row gap="md">
      <IconCircle name={icon} color={color} size={40} />
      <Column fill>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
