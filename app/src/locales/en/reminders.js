export default {
  reminders: {
    title: 'Reminders',
    offer: 'Get reminders on this phone',
    offerHint: 'So that no vaccination slips by',
    why: 'Allow notifications to be reminded before each vaccination, whoever planned it.',
    allow: 'Allow',
    denied: 'Notifications are off for Hibinoki, so this phone cannot remind you.',
    mailToo: 'Get emails',
    onThisPhone: 'On this phone, at 9:00',
    byMail: 'By email',
    mail: 'The day before a vaccination',
    mailHint: 'Reaches you even if you have not opened the app since it was planned.',
    sources: {
      appointments: {
        title: 'Vaccination appointments',
        detail: 'Three days before, and the day before',
      },
      booking: {
        title: 'Time to book',
        detail: 'When a routine vaccine has no date yet, and before its free period ends',
      },
      handbook: { title: 'Handbook', detail: 'Once, when your child reaches each age in it' },
    },
    kinds: {
      appointmentSoon: {
        title: '{{name}}’s vaccinations are coming up',
        body: 'The appointment is on {{when}}.',
      },
      appointmentEve: {
        title: 'Get ready for {{name}}’s vaccinations',
        body: '{{when}}. Bring the Maternal and Child Health Handbook and the completed screening form.',
      },
      timeToBook: {
        title: 'Time to book {{name}}’s vaccinations',
        body: '{{subject}}: suggested from {{when}}.',
      },
      lastCall: {
        title: '{{name}} has vaccinations still to book',
        body: '{{subject}}: the last good date is {{when}}.',
      },
      handbookStage: {
        title: 'A new page in {{name}}’s handbook',
        body: '{{subject}}: note down what you have seen, whenever it suits you.',
      },
    },
    confirm: {
      title: 'Confirm your email',
      why: 'Needed only for reminders by email',
      how: 'To be sure that reminders reach only you, we will send a {{digits}}-digit code to:',
      send: 'Send the code',
      sendAgain: 'Send a new code',
      sent: 'Sent. It works for {{minutes}} minutes. If it does not arrive, look in your spam folder.',
      code: 'Code',
      action: 'Confirm',
      done: 'Your email address is confirmed.',
    },
  },
  errors: { codeNotSent: 'The email could not be sent. Please try again in a moment.' },
  faults: {
    badMailCode: 'Enter the {{digits}} digits from the email.',
    wrongMailCode: 'This code is wrong or has expired. Check the newest email, or send a new code.',
  },
};
