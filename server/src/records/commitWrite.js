import { enterFamily } from './ledger.js';
import { claimReceipt, keyReused } from './receipts.js';

/** The one path of every member's write. A repeated key changes nothing. */
export async function commitWrite(tx, caller, write) {
  const { type, id, anchor } = write;
  const ledger = await enterFamily(tx, caller, anchor);
  const earlier = await claimReceipt(tx, { ...caller, familyId: ledger.family.id, type, id });
  if (earlier && earlier.id !== id) throw keyReused();
  const changes = earlier ? [await ledger.read.find(type, id)] : await ledger.apply(write);
  return { record: changes[0].record, changes };
}
