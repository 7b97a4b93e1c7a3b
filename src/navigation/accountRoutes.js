import { AboutScreen, PrivacyScreen, TermsScreen } from '../screens/about/DocumentScreens';
import { ForgotPasswordScreen } from '../screens/account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ChangeEmailScreen } from '../screens/settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../screens/settings/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RefusedEditsScreen } from '../screens/sync/RefusedEditsScreen';

const legalRoutes = [
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Terms', component: TermsScreen },
];

const deleteAccountRoute = { name: 'DeleteAccount', component: DeleteAccountScreen };

export const signedOutRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  ...legalRoutes,
];

export const paywallRoutes = [
  { name: 'Paywall', component: PaywallScreen },
  deleteAccountRoute,
  ...legalRoutes,
];

export const settingsTabRoutes = [{ name: 'Settings', component: SettingsScreen }];

export const accountRoutes = [
  { name: 'ChangeEmail', component: ChangeEmailScreen },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'RefusedEdits', component: RefusedEditsScreen },
  { name: 'About', component: AboutScreen },
  deleteAccountRoute,
  ...legalRoutes,
];
