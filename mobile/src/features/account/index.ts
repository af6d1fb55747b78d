export { AccountScreen } from './pages/AccountScreen';
export { SignInScreen } from './pages/SignInScreen';
