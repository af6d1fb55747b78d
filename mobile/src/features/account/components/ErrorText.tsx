import { Text } from '../../../shared/ui';

export function ErrorText({ message }: { message?: string }) {
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" color="alert">
      {message}
    </Text>
  );
}
