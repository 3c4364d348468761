// The screen map. A feature lists `inTabs` the screens that keep the tab bar, and under `full`
// those that cover it: editors and whatever else needs the keyboard or the whole screen.
import { CalendarScreen } from './calendar/CalendarScreen.js';
import { LogScreen, careScreens } from './care/index.js';
import { clinicScreens } from './clinics/index.js';
import { DiaryScreen, DiaryTabBadge, diaryScreens } from './diary/index.js';
import { doctorScreens } from './doctor/index.js';
import { familyScreens } from './family/index.js';
import { growthScreens } from './growth/index.js';
import { handbookScreens } from './handbook/index.js';
import { HealthScreen } from './health/HealthScreen.js';
import { HomeScreen } from './home/HomeScreen.js';
import { moreScreens } from './more/index.js';
import { MoreScreen } from './more/MoreScreen.js';
import { photobookScreens } from './photobook/index.js';
import { photoScreens } from './photos/index.js';
import { reminderScreens } from './reminders/index.js';
import { syncScreens } from './sync/index.js';
import { teethScreens } from './teeth/index.js';
import { vaccineScreens } from './vaccines/index.js';
import { visitScreens } from './visits/index.js';

const FEATURES = [
  careScreens,
  clinicScreens,
  diaryScreens,
  doctorScreens,
  familyScreens,
  growthScreens,
  handbookScreens,
  moreScreens,
  photoScreens,
  photobookScreens,
  reminderScreens,
  syncScreens,
  teethScreens,
  vaccineScreens,
  visitScreens,
];

export const TABS = [
  { name: 'Home', icon: 'home', screen: HomeScreen },
  { name: 'Diary', icon: 'book-heart', screen: DiaryScreen, Badge: DiaryTabBadge },
  { name: 'Log', icon: 'chart-timeline-variant', screen: LogScreen },
  { name: 'Calendar', icon: 'calendar-month', screen: CalendarScreen },
  { name: 'Health', icon: 'heart-pulse', screen: HealthScreen },
  { name: 'More', icon: 'dots-horizontal', screen: MoreScreen, needsNoChild: true },
];

export const tabScreens = Object.assign({}, ...FEATURES.map(({ inTabs }) => inTabs));
export const fullScreens = Object.assign({}, ...FEATURES.map(({ full }) => full));
