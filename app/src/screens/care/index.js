import { CareEditorScreen } from './editor/CareEditorScreen.js';

export { CareDock } from './dock/CareDock.js';
export { LogScreen } from './log/LogScreen.js';
export { TodayCard } from './TodayCard.js';
export { useCareNotices } from './useCareNotices.js';
export { useCareWords } from './useCareWords.js';

export const careScreens = { full: { CareEditor: CareEditorScreen } };
