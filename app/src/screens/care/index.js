import { CareEditorScreen } from './CareEditorScreen.js';

export { CareDock } from './CareDock.js';
export { LogScreen } from './LogScreen.js';
export { TodayCard } from './TodayCard.js';

export const careScreens = { full: { CareEditor: CareEditorScreen } };
