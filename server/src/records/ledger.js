// A ledger is one family, locked for the rest of a transaction. Every change to a record goes
// through one, so versions are handed out in the order of the commits and no poll can miss any.
import {
  applyWrite,
  deletedChange,
  forbidden,
  idTaken,
  notFound,
  savedChange,
} from '@hibinoki/domain';
import { readerOn } from './reader.js';
import { selectRecords, storeChange } from './tables.js';

function openLedger(tx, { userId, now }, family, openingVersion) {
  let lastVersion = openingVersion;
  const nextVersion = () => (lastVersion += 1);
  const read = readerOn(tx);

  async function store(change) {
    if (!(await storeChange(tx, family.id, change))) throw idTaken();
    return change;
  }

  /** Applies a member's write. Gives its record's state, then any other change that it caused. */
  async function apply(write) {
    const stored = lastVersion;
    const changes = await applyWrite(write, { userId, family, now, nextVersion, read });
    for (const change of changes) if (change.version > stored) await store(change);
    return changes;
  }

  return {
    family,
    read,
    apply,
    save: (type, record) => store(savedChange(type, { ...record, version: nextVersion() })),
    remove: (type, id) => store(deletedChange(type, id, nextVersion())),
  };
}

async function lock(tx, caller, { type, id }, condition, values) {
  const counter = await tx.one(
    `SELECT family_id AS "familyId", last_version AS "lastVersion" FROM family_counters
     WHERE family_id = (SELECT family_id FROM changes WHERE type = $1 AND id = $2) FOR UPDATE`,
    [type, id],
  );
  if (!counter) throw notFound();
  // Read only once the lock is held, so that a removal or a new owner just before us is seen.
  const [family] = await selectRecords(tx, 'family', condition, [counter.familyId, ...values]);
  if (!family) throw forbidden();
  return openLedger(tx, caller, family, counter.lastVersion);
}

const HAS_MEMBER = 'id = $1 AND EXISTS (SELECT FROM members WHERE family_id = $1 AND user_id = $2)';

/** The ledger of the family that holds `anchor`, `{ type, id }`, for one of its members. */
export const enterFamily = (tx, caller, anchor) =>
  lock(tx, caller, anchor, HAS_MEMBER, [caller.userId]);

/** The ledger with no check of membership, for callers admitted some other way. */
export const lockFamily = (tx, caller, id) =>
  lock(tx, caller, { type: 'family', id }, 'id = $1', []);

export async function startFamily(tx, caller, details) {
  const family = { ...details, version: 1 };
  await tx.all('INSERT INTO family_counters (family_id) VALUES ($1)', [family.id]);
  await storeChange(tx, family.id, savedChange('family', family));
  return openLedger(tx, caller, family, family.version);
}
