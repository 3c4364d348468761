import { HandbookEditorScreen } from './HandbookEditorScreen.js';
import { HandbookPageScreen } from './HandbookPageScreen.js';
import { HandbookScreen } from './HandbookScreen.js';

export { HandbookRecordRow } from './HandbookRecordRow.js';
export { HandbookTile } from './HandbookTile.js';
export { useHandbookNotices } from './useHandbookNotices.js';

export const handbookScreens = {
  inTabs: { Handbook: HandbookScreen, HandbookPage: HandbookPageScreen },
  full: { HandbookEditor: HandbookEditorScreen },
};
