import { plusDays } from '../time/index.js';
import { awaitingFollowUp } from './visitList.js';

/** One reminder for each follow-up date, even if both parents recorded the visit. */
const followUpReminders = {
  name: 'followUps',
  type: 'visit',
  remindersFor: (_child, visits, today) =>
    awaitingFollowUp(visits, today)
      .filter(({ followUpOn }, at, sorted) => followUpOn !== sorted[at - 1]?.followUpOn)
      .map(({ id, followUpOn }) => ({
        kind: 'followUpEve',
        key: followUpOn,
        on: plusDays(followUpOn, -1),
        about: { date: followUpOn },
        opens: { screen: 'Visit', params: { id } },
      })),
};

export const visitReminderSources = [followUpReminders];
