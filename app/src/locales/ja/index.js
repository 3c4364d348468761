import care from './care.js';
import common from './common.js';
import family from './family.js';
import health from './health.js';
import more from './more.js';
import reminders from './reminders.js';
import sync from './sync.js';
import vaccines from './vaccines.js';
import welcome from './welcome.js';

export const ja = [care, common, family, health, more, reminders, sync, vaccines, welcome];
