export { selectIsSignedIn } from '../sync';
export { AccountRow } from './components/AccountRow';
export { SessionExpiredBanner } from './components/SessionExpiredBanner';
export { AccountScreen } from './pages/AccountScreen';
export { SignInScreen } from './pages/SignInScreen';
