import { VisitEditorScreen } from './VisitEditorScreen.js';
import { VisitScreen } from './VisitScreen.js';
import { VisitsScreen } from './VisitsScreen.js';

export { useVisitNotices } from './useVisitNotices.js';
export { VisitRow } from './VisitRow.js';
export { VisitsTile } from './VisitsTile.js';

export const visitScreens = {
  inTabs: { Visits: VisitsScreen, Visit: VisitScreen },
  full: { VisitEditor: VisitEditorScreen },
};
