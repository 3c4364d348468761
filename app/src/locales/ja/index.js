import care from './care.js';
import common from './common.js';
import family from './family.js';
import more from './more.js';
import sync from './sync.js';
import welcome from './welcome.js';

export const ja = [care, common, family, more, sync, welcome];
