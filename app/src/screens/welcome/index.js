import { ForgotPasswordScreen } from './ForgotPasswordScreen.js';
import { InviteCodeScreen } from './InviteCodeScreen.js';
import { NewAccountScreen } from './NewAccountScreen.js';
import { ResetPasswordScreen } from './ResetPasswordScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export { CrashScreen, UnreadableScreen } from './TroubleScreens.js';

export const welcomeScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  NewAccount: NewAccountScreen,
  InviteCode: InviteCodeScreen,
};
