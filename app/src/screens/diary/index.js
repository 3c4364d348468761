import { CommentEditorScreen } from './CommentEditorScreen.js';
import { DiarySearchScreen } from './DiarySearchScreen.js';
import { EntryEditorScreen } from './EntryEditorScreen.js';
import { EntryScreen } from './EntryScreen.js';
import { ShareEntryScreen } from './ShareEntryScreen.js';

export { DiaryDock } from './DiaryDock.js';
export { DiaryScreen } from './DiaryScreen.js';
export { DiaryTabBadge } from './DiaryTabBadge.js';
export { LatestEntriesCard } from './LatestEntriesCard.js';
export { useDiaryNotices } from './useDiaryNotices.js';

export const diaryScreens = {
  full: {
    Entry: EntryScreen,
    EntryEditor: EntryEditorScreen,
    CommentEditor: CommentEditorScreen,
    ShareEntry: ShareEntryScreen,
    DiarySearch: DiarySearchScreen,
  },
};
