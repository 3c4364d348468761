import { randomUUID } from 'node:crypto';
import { forbidden, gone, mayRevoke, newShare } from '@hibinoki/domain';
import { enterFamily, lockFamily } from '../records/ledger.js';
import { claimReceipt, keyReused } from '../records/receipts.js';
import { findChange } from '../records/tables.js';
import { hashOf, newToken } from '../secrets.js';

/** Stores a share and gives its `id` and `token`. A repeated key gives the first `id` alone. */
export async function beginShare(tx, caller, { entryId, recipients, locale }) {
  const ledger = await enterFamily(tx, caller, { type: 'entry', id: entryId });
  const id = randomUUID();
  const earlier = await claimReceipt(tx, {
    ...caller,
    familyId: ledger.family.id,
    type: 'share',
    id,
  });
  if (earlier) {
    const { record } = await ledger.read.find('share', earlier.id);
    if (record && record.entryId !== entryId) throw keyReused();
    return { id: earlier.id };
  }

  const { record: entry } = await ledger.read.find('entry', entryId);
  if (!entry) throw gone();
  const token = newToken();
  await ledger.save('share', newShare({ id, entry, ...caller }));
  await tx.all(
    'INSERT INTO share_links (share_id, token_hash, locale, recipients) VALUES ($1, $2, $3, $4)',
    [id, hashOf(token), locale, recipients],
  );
  return { id, token };
}

/** Notes how its mails went, unless the share was ended while they were on their way. */
export async function finishShare(tx, caller, { id, familyId }, { sentCount, failed }) {
  const ledger = await lockFamily(tx, caller, familyId);
  const { record } = await ledger.read.find('share', id);
  if (!record) return;
  const status = sentCount > 0 ? 'sent' : 'failed';
  await ledger.save('share', { ...record, status, sentCount, failedCount: failed.length });
  await tx.all('UPDATE share_links SET failed_recipients = $2 WHERE share_id = $1', [id, failed]);
}

/** The reply to the sharer, who alone gets to see the addresses. */
export async function shareReply(db, id) {
  const change = await findChange(db, 'share', id);
  const addresses = await db.one(
    'SELECT recipients, failed_recipients AS "failedRecipients" FROM share_links WHERE share_id = $1',
    [id],
  );
  return { share: change.record && { ...change.record, ...addresses }, changes: [change] };
}

export async function revokeShare(tx, caller, id) {
  const ledger = await enterFamily(tx, caller, { type: 'share', id });
  const stored = await ledger.read.find('share', id);
  if (stored.deleted) return stored;
  const { record: entry } = await ledger.read.find('entry', stored.record.entryId);
  if (!mayRevoke({ ...caller, family: ledger.family }, stored.record, entry)) throw forbidden();
  return ledger.remove('share', id);
}
