const isSame = (held, notice) => ['at', 'title', 'body'].every((key) => held[key] === notice[key]);

/**
 * Makes the phone's list of notifications match `plan`. `remember` is given the new `handedOver`
 * after each step that must not happen twice.
 */
export async function reconcile(notifications, { plan, handedOver, now, remember }) {
  const inPlace = new Set();
  for (const held of await notifications.scheduled()) {
    const wanted = plan.find(({ id }) => id === held.id);
    // Android can be an hour late, so one whose time has come is left to arrive.
    if (wanted && (wanted.wasShown || isSame(held, wanted.notice))) inPlace.add(held.id);
    else await notifications.cancel(held.id);
  }

  const known = Object.fromEntries(Object.entries(handedOver).filter(([, at]) => at <= now));
  for (const { id, at, notice } of plan.filter((reminder) => reminder.at > now)) {
    if (!inPlace.has(id)) await notifications.schedule(notice);
    known[id] = at;
  }
  await remember(known);

  for (const { id, at, notice } of plan.filter((reminder) => !known[reminder.id])) {
    await notifications.show(notice);
    known[id] = at;
    await remember(known);
  }
}
