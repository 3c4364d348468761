import account from './account.js';
import calendar from './calendar.js';
import care from './care.js';
import clinics from './clinics.js';
import common from './common.js';
import diary from './diary.js';
import doctor from './doctor.js';
import family from './family.js';
import growth from './growth.js';
import handbook from './handbook.js';
import health from './health.js';
import more from './more.js';
import photobook from './photobook.js';
import photos from './photos.js';
import reminders from './reminders.js';
import sync from './sync.js';
import teeth from './teeth.js';
import vaccines from './vaccines.js';
import visits from './visits.js';
import welcome from './welcome.js';

export const ja = [
  account,
  calendar,
  care,
  clinics,
  common,
  diary,
  doctor,
  family,
  growth,
  handbook,
  health,
  more,
  photobook,
  photos,
  reminders,
  sync,
  teeth,
  vaccines,
  visits,
  welcome,
];
