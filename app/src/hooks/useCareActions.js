import {
  deleting,
  isTimerForgotten,
  movingTo,
  pausedTimer,
  startingEarlier,
  timerAfterTap,
  toInstant,
  wakingAt,
  wakingEarlier,
} from '@hibinoki/domain';
import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';
import { useWrites } from './useWrites.js';

const now = () => toInstant(Date.now());

/** All that can be done to the open child's care log. A correction resolves to its first record. */
export function useCareActions() {
  const { userId, localCopy, write } = useAccount();
  const { child } = useFamily();
  const { create, update, act } = useWrites('careEvent');

  async function correct(plan) {
    const records = [];
    for (const step of await localCopy.read(plan))
      records.push(await write({ type: 'careEvent', ...step }));
    return records[0];
  }

  return {
    update,
    log: (fields) => create({ childId: child.id, startAt: now(), ...fields }),
    wake: (sleep) => act('stop', sleep, { at: now() }),
    undoWake: (sleep) => act('withdrawStop', sleep),
    wakeAt: (sleep, instant) => correct(() => wakingAt(sleep, instant)),
    wakeEarlier: (sleep, minutes) => correct(() => wakingEarlier(sleep, minutes)),
    startEarlier: (event, minutes) => correct((read) => startingEarlier(event, minutes, read)),
    move: (event, childId) => correct((read) => movingTo(childId, event, read)),
    remove: (event) => correct((read) => deleting(event, read)),
    tapSide: (feed, side) => update(feed, timerAfterTap(side, feed, now())),

    /** A new feed ends one's own timer on the feed before. */
    async finishTimer(feed) {
      const isOurs = feed?.timingSince && feed.authorId === userId;
      if (isOurs && !isTimerForgotten(feed, now())) await update(feed, pausedTimer(feed, now()));
    },
  };
}
