import { changedFields, isAllowed } from '@hibinoki/domain';
import { useMemo } from 'react';
import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';

/** Writes to one type of record. Each resolves as soon as it is safe on this phone. */
export function useWrites(type) {
  const { write } = useAccount();
  return useMemo(() => {
    const act = (op, { id }, fields) => write({ type, op, id, fields });
    const update = (seen, fields) => act('update', seen, { ...fields, baseVersion: seen.version });
    return {
      act,
      create: (fields) => write({ type, op: 'create', fields }),
      /** For one's own record, where the whole form wins. `seen` is the record as it was opened. */
      update,
      /** For a shared record: sends only what differs from `seen`, so a partner's work stands. */
      amend: (seen, fields) => update(seen, changedFields(seen, fields)),
      remove: (record) => act('delete', record),
    };
  }, [write, type]);
}

/** `may(op, record)`: whether the signed-in person may do that to a record of this type. */
export function usePermission(type) {
  const { userId, family: openFamily, families } = useFamily();
  return (op, record) => {
    const family = families.find(({ id }) => id === record?.familyId) ?? openFamily;
    return isAllowed({ type, op, record }, { userId, family });
  };
}
