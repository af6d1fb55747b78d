import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../shared/theme';
import { Column, Screen, ScrollContent, Text, useContentPadding } from '../../../shared/ui';

interface StepLayoutProps {
  image: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ image, title, message, footer, children }: StepLayoutProps) {
  const paddingTop = useSafeAreaInsets().top + useContentPadding().paddingTop;
  return (
    <Screen footer={footer}>
      <ScrollContent
        contentContainerStyle={{ gap: spacing.lg, justifyContent: 'center', paddingTop }}
      >
        <Column align="center">{image}</Column>
        <Column gap="sm">
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}
