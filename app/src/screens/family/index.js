import { BirthScreen } from './BirthScreen.js';
import { ChildEditorScreen } from './ChildEditorScreen.js';
import { CreateFamilyScreen } from './CreateFamilyScreen.js';
import { DeleteFamilyScreen } from './DeleteFamilyScreen.js';
import { FamilyEditorScreen } from './FamilyEditorScreen.js';
import { FamilySettingsScreen } from './FamilySettingsScreen.js';
import { InviteScreen } from './InviteScreen.js';
import { JoinFamilyScreen } from './JoinFamilyScreen.js';

export { ChildRow } from './ChildRow.js';
export { ChildSwitcherDialog } from './ChildSwitcherDialog.js';
export { FirstFamilyScreen } from './FirstFamilyScreen.js';
export { InviteRow } from './InviteRow.js';
export { NoChildScreen } from './NoChildScreen.js';
export { useInviteNotices } from './useInviteNotices.js';

export const familyScreens = {
  inTabs: { FamilySettings: FamilySettingsScreen, Invite: InviteScreen },
  full: {
    Birth: BirthScreen,
    ChildEditor: ChildEditorScreen,
    CreateFamily: CreateFamilyScreen,
    DeleteFamily: DeleteFamilyScreen,
    FamilyEditor: FamilyEditorScreen,
    JoinFamily: JoinFamilyScreen,
  },
};
