export { OnboardingScreen } from './pages/OnboardingScreen';
