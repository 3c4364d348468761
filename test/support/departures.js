import { memberIdOf } from '@hibinoki/domain';
import { lockFamily } from '@hibinoki/server/src/records/ledger.js';

/** The ways in which a family's records leave a `member`'s `phone`. */
export const DEPARTURES = {
  'signing out': ({ phone }) => phone.services.auth.signOut(),
  async 'leaving the family'({ server, phone, family, member }) {
    await server.db.transaction(async (tx) =>
      (await lockFamily(tx, {}, family.id)).remove('member', memberIdOf(family.id, member.user.id)),
    );
    await phone.sync();
  },
};
