import { careEvent } from '../care/careEvent.js';
import { child } from '../family/child.js';
import { family, member } from '../family/family.js';

/** Every kind of record that reaches the phone, by its `type`. */
export const definitions = { family, member, child, careEvent };

/** Whether a member may do `op` ('update', 'delete', …). Membership itself is checked before. */
export const isAllowed = ({ type, op, record }, actor) => definitions[type].may[op](actor, record);
