import { SHARE_LIMITS } from '@hibinoki/domain';
import { findUser } from '../accounts/users.js';
import { WORDS } from '../pages/words.js';
import { createDailyAllowance } from '../throttle.js';
import { withoutContent } from '../withoutContent.js';
import { readSharedEntry } from './readSharedEntry.js';
import { beginShare, finishShare, shareReply } from './shares.js';
import { wordSharedEntry } from './wordSharedEntry.js';

const DAILY_CAP = { name: 'share', points: SHARE_LIMITS.mailsPerDay, code: 'tooManyShares' };

/** It quotes nothing of the entry, because a mail cannot be revoked. */
function mailFor({ locale, invitation, url, validity }) {
  const { appName, share: words } = WORDS[locale];
  const text = [
    invitation,
    `${words.howToRead}\n${url}`,
    `${validity}\n${words.keepPrivate}`,
    appName,
  ];
  return { subject: invitation, text: text.join('\n\n') };
}

/** `share(caller, { entryId, recipients, locale })` mails a link once for each idempotency key. */
export function createSharer({ db, mailer, log, settings }) {
  const allowance = createDailyAllowance(db, DAILY_CAP);

  /** Runs outside any transaction, so that a slow mail server holds up nobody's writes. */
  async function mailLink(caller, token, recipients) {
    const shared = await readSharedEntry(db, token, caller.now);
    if (!shared) return 0;
    const mail = mailFor(wordSharedEntry(shared, settings.PUBLIC_URL));
    const outcomes = await Promise.allSettled(recipients.map((to) => mailer.send({ ...mail, to })));
    const failed = recipients.filter((_, at) => outcomes[at].reason);
    for (const { reason } of outcomes) {
      if (reason) log.warn({ fault: withoutContent(reason) }, 'mail not sent');
    }
    const sentCount = recipients.length - failed.length;
    await db.transaction((tx) => finishShare(tx, caller, shared.share, { sentCount, failed }));
    return sentCount;
  }

  return async (caller, { entryId, recipients, ...asked }) => {
    const locale = asked.locale ?? (await findUser(db, caller.userId)).locale;
    const [{ reason: overCap }] = await Promise.allSettled([
      allowance.spend(caller.userId, recipients.length),
    ]);
    if (overCap && overCap.status !== 429) throw overCap;

    let sentCount = 0;
    try {
      const { id, token } = await db.transaction(async (tx) => {
        const begun = await beginShare(tx, caller, { entryId, recipients, locale });
        // A repeat sends nothing, so it is answered even past the cap.
        if (begun.token && overCap) throw overCap;
        return begun;
      });
      if (token) sentCount = await mailLink(caller, token, recipients);
      return await shareReply(db, id);
    } finally {
      await allowance.refund(caller.userId, recipients.length - sentCount);
    }
  };
}
