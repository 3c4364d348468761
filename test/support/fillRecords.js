import { randomUUID } from 'node:crypto';
import { careDay } from '@hibinoki/dev/sample/careDay.js';
import { addressWrite, dateIn, plusDays, toInstant } from '@hibinoki/domain';
import { lockFamily } from '@hibinoki/server/src/records/ledger.js';

const WRITES_PER_TRANSACTION = 200;

/** Creates many records as the owner, by the server's own write path but without HTTP. */
export async function fillRecords(db, { owner, family }, type, fieldsOfEach) {
  const caller = { userId: owner.user.id, now: toInstant(Date.now()) };
  for (let done = 0; done < fieldsOfEach.length; done += WRITES_PER_TRANSACTION) {
    await db.transaction(async (tx) => {
      const ledger = await lockFamily(tx, caller, family.id);
      for (const { id = randomUUID(), ...fields } of fieldsOfEach.slice(
        done,
        done + WRITES_PER_TRANSACTION,
      )) {
        await ledger.apply(addressWrite({ type, op: 'create', id, fields }));
      }
    });
  }
}

/** A care log of `count` events that ends at this moment: 27,000 is three years. */
export function fillCareLog(db, people, count) {
  const { timeZone } = people.family;
  const now = toInstant(Date.now());
  const events = [];
  for (let date = dateIn(now, timeZone); events.length < count; date = plusDays(date, -1)) {
    events.unshift(
      ...careDay(date, timeZone).filter(({ startAt, endAt = startAt }) => endAt < now),
    );
  }
  const latest = events.slice(events.length - count);
  return fillRecords(
    db,
    people,
    'careEvent',
    latest.map((event) => ({ ...event, childId: people.child.id })),
  );
}
