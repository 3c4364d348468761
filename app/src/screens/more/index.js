import { AboutScreen } from './AboutScreen.js';
import { ChangePasswordScreen } from './ChangePasswordScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { ProfileScreen } from './ProfileScreen.js';
import { SupportScreen } from './SupportScreen.js';

export const moreScreens = {
  inTabs: { About: AboutScreen },
  full: {
    ChangePassword: ChangePasswordScreen,
    DeleteAccount: DeleteAccountScreen,
    Profile: ProfileScreen,
    Support: SupportScreen,
  },
};
