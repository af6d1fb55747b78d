import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function SignInScreen() {
  return (
    <Screen header={<Header title="SignIn" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
