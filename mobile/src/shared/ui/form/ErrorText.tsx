import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '../Text';

/** Announces `message` itself: iOS has no live regions, and native `Text` ignores `aria-live`. */
export function ErrorText({ message }: { message?: string }) {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <Text role="alert" variant="label" color="alert">
      {message}
    </Text>
  );
}
