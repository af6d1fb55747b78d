import { useState } from 'react';

import { useBackButton } from '../../../shared/hooks';
import { useAppSelector } from '../../../store';
import { selectIsSignedIn } from '../../account';
import { CareStep } from '../components/CareStep';
import { WelcomeStep } from '../components/WelcomeStep';

export function OnboardingScreen() {
  const [isGuest, setIsGuest] = useState(false);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  useBackButton(isGuest, () => setIsGuest(false));

  if (isGuest || isSignedIn) return <CareStep />;
  return <WelcomeStep onStartAsGuest={() => setIsGuest(true)} />;
}
