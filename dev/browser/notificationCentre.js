/**
 * A phone's notification system, for the browser and for tests. `state` is its `permission`
 * ('unasked', 'granted' or 'denied') and the notices that are `scheduled` and `shown`.
 */
export function notificationCentre({ saved, answer, onChange = () => {} }) {
  const state = { permission: 'unasked', scheduled: [], shown: [], ...saved };
  const change = (values) => onChange(Object.assign(state, values));
  const scheduledBut = (id) => state.scheduled.filter((notice) => notice.id !== id);
  const ask = async () => change({ permission: answer() ? 'granted' : 'denied' });
  let tapListener;

  return {
    state,
    tap: (notice) => tapListener(notice),

    deliverDue() {
      const due = state.scheduled.filter(({ at }) => Date.parse(at) <= Date.now());
      for (const notice of due) {
        change({ scheduled: scheduledBut(notice.id), shown: [...state.shown, notice] });
      }
    },

    // The rest is what app/src/device/notifications.js offers.
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    openSettings: ask,
    askPermission: ask,
    permission: async () => ({
      granted: state.permission === 'granted',
      canAskAgain: state.permission === 'unasked',
    }),
    nameChannel: async () => {},
    show: async (notice) => change({ shown: [...state.shown, notice] }),
    schedule: async (notice) => change({ scheduled: [...scheduledBut(notice.id), notice] }),
    scheduled: async () => state.scheduled,
    cancel: async (id) => change({ scheduled: scheduledBut(id) }),
    clear: async () => change({ scheduled: [], shown: [] }),
    onTap: (listener) => (tapListener = listener),
  };
}
