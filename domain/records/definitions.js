import { careEvent } from '../care/careEvent.js';
import { comment } from '../diary/comment.js';
import { entry } from '../diary/entry.js';
import { share } from '../diary/share.js';
import { child } from '../family/child.js';
import { family, member } from '../family/family.js';
import * as growthRecords from '../growth/records.js';
import * as handbookRecords from '../handbook/records.js';
import * as photobookRecords from '../photobook/records.js';
import { media } from '../photos/media.js';
import * as toothRecords from '../teeth/records.js';
import * as vaccineRecords from '../vaccines/records.js';
import * as visitRecords from '../visits/records.js';

/** Every kind of record that reaches the phone, by its `type`. */
export const definitions = {
  family,
  member,
  child,
  careEvent,
  media,
  entry,
  comment,
  share,
  ...vaccineRecords,
  ...visitRecords,
  ...handbookRecords,
  ...toothRecords,
  ...growthRecords,
  ...photobookRecords,
};

/** Whether a member may do `op` ('update', 'delete', …). Membership itself is checked before. */
export const isAllowed = ({ type, op, record }, actor) => definitions[type].may[op](actor, record);
