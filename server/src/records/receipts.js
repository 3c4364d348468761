import { Refusal } from '@hibinoki/domain';

export const keyReused = () => new Refusal(409, 'keyReused');

/**
 * Notes that this key writes the record `{ type, id }`. If the key was used before, gives the
 * `{ type, id }` that it wrote then. A refused write rolls its receipt back.
 */
export async function claimReceipt(tx, { userId, key, familyId, type, id }) {
  if (!key) return null;
  const claimed = await tx.one(
    `INSERT INTO receipts (user_id, key, family_id, type, record_id) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING key`,
    [userId, key, familyId, type, id],
  );
  if (claimed) return null;
  const earlier = await tx.one(
    'SELECT type, record_id AS id FROM receipts WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
  if (earlier.type !== type) throw keyReused();
  return earlier;
}
