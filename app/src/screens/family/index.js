import { ChildEditorScreen } from './ChildEditorScreen.js';
import { InviteScreen } from './InviteScreen.js';
import { JoinFamilyScreen } from './JoinFamilyScreen.js';

export { ChildSwitcherDialog } from './ChildSwitcherDialog.js';
export { FirstFamilyScreen } from './FirstFamilyScreen.js';
export { NoChildScreen } from './NoChildScreen.js';
export { useInviteNotices } from './useInviteNotices.js';

export const familyScreens = {
  inTabs: { Invite: InviteScreen },
  full: { ChildEditor: ChildEditorScreen, JoinFamily: JoinFamilyScreen },
};
