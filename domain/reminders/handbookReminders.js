import { handbookOf, handbookWords } from '../handbook/index.js';
import { dateIn, plusDays } from '../time/index.js';

const CATCH_UP_DAYS = 7;

// The stage has a row of its own, so this write never touches one that somebody filled in.
const noteShown = (child, stage) => (notifiedAt) => [
  {
    type: 'handbookRecord',
    op: 'create',
    fields: { childId: child.id, itemId: stage.id, notifiedAt },
  },
];

/** One for each stage that a child reaches with something unrecorded. */
export const handbookReminders = {
  name: 'handbook',
  type: 'handbookRecord',
  remindersFor(child, records, today, timeZone) {
    const joinedOn = dateIn(child.createdAt, timeZone);
    return handbookOf(child, records, today)
      .filter(({ dueOn, toRecord }) => dueOn && toRecord > 0)
      .map((stage) => ({
        kind: 'handbookStage',
        key: stage.id,
        on: stage.dueOn,
        about: { subjectIn: (language) => handbookWords(stage, 'label', language) },
        opens: { screen: 'HandbookPage', params: { id: stage.id } },
        ...(stage.dueOn >= joinedOn && { until: plusDays(stage.dueOn, CATCH_UP_DAYS) }),
        ...(!stage.notifiedAt && { writesOnceShown: noteShown(child, stage) }),
      }));
  },
};
