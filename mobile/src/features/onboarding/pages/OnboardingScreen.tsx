import { useState } from 'react';

import { useBackButton } from '../../../shared/hooks';
import { CareStep } from '../components/CareStep';
import { WelcomeStep } from '../components/WelcomeStep';

export function OnboardingScreen() {
  const [isGuest, setIsGuest] = useState(false);
  useBackButton(isGuest, () => setIsGuest(false));

  return isGuest ? <CareStep /> : <WelcomeStep onStartAsGuest={() => setIsGuest(true)} />;
}
