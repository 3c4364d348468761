export default {
  sync: {
    title: 'Waiting to be sent',
    status: {
      unsent: '{{count}} not sent',
      refused: '{{count}} could not send',
      offline: 'Offline',
      catchingUp: 'Syncing',
    },
    ops: {
      create: '{{record}}: added',
      update: '{{record}}: edited',
      delete: '{{record}}: deleted',
    },
    waiting: 'Waiting',
    waitingHint: 'These are safe on this phone. They go by themselves when there is a connection.',
    sendNow: 'Send now',
    refused: 'Could not send',
    discardQuestion: 'Discard this change?',
    discardMessage: 'It never reached your family, and will be erased from this phone.',
    allSent: 'Everything is sent',
    allSentHint: 'Your family can see all that you have recorded.',
    offlineHint: 'You can go on recording with no signal. It is sent when you are back online.',
  },
};
