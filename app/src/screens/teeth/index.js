import { TeethScreen } from './TeethScreen.js';
import { ToothEditorScreen } from './ToothEditorScreen.js';

export { TeethTile } from './TeethTile.js';
export { ToothRow } from './ToothRow.js';

export const teethScreens = {
  inTabs: { Teeth: TeethScreen },
  full: { ToothEditor: ToothEditorScreen },
};
