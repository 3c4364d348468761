import care from './care.js';
import common from './common.js';
import diary from './diary.js';
import family from './family.js';
import health from './health.js';
import more from './more.js';
import photos from './photos.js';
import reminders from './reminders.js';
import sync from './sync.js';
import vaccines from './vaccines.js';
import welcome from './welcome.js';

export const ja = [
  care,
  common,
  diary,
  family,
  health,
  more,
  photos,
  reminders,
  sync,
  vaccines,
  welcome,
];
