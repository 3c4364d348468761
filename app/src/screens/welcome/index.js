import { InviteCodeScreen } from './InviteCodeScreen.js';
import { NewAccountScreen } from './NewAccountScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { WelcomeScreen } from './WelcomeScreen.js';

export { UnreadableScreen } from './UnreadableScreen.js';

export const welcomeScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  NewAccount: NewAccountScreen,
  InviteCode: InviteCodeScreen,
};
