import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function OnboardingScreen() {
  return (
    <Screen header={<Header title="Onboarding" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
