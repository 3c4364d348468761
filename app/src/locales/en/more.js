export default {
  more: {
    photobook: 'Photobook',
    photobookHint: 'Print your diary’s photos as a book',
    anotherFamily: 'Another family',
    createFamily: 'Create a new family',
    appearance: 'Theme',
    appearances: { system: 'Auto', light: 'Light', dark: 'Dark' },
    support: {
      title: 'Contact support',
      topic: 'What is it about?',
      topics: { question: 'A question', request: 'A request', problem: 'A problem' },
      message: 'Your message',
      reply:
        'We reply to {{email}}. Your account’s number, your language and the app’s version go with the message, and none of your records.',
      send: 'Send',
      sent: 'Thank you. Your message has been sent.',
    },
    about: {
      title: 'About Hibinoki',
      version: 'Version {{appVersion}}',
      privacy: 'Your family’s information',
      server: {
        title: 'What we store',
        detail:
          'Your name, email address, a scrambled form of your password, each phone’s notification address, and your family’s records and photos. Photos are stored without their location.',
      },
      readers: {
        title: 'Who sees it',
        detail:
          'Every member sees all of the family’s records. Anyone with a shared link sees that one entry for {{days}} days. The printer gets only the photos in a photobook order. Those who run our server can reach what is on it.',
      },
      phone: {
        title: 'On this phone',
        detail:
          'A copy of the records and the card images, so that the app works with no signal. Signing out erases it. An iPhone’s own backup can include it.',
      },
      crashes: {
        title: 'Crash reports',
        detail:
          'Google’s Firebase Crashlytics learns where the app failed, on what kind of phone, and your account’s number. It never gets a name, a record or a photo.',
      },
      erasing: {
        title: 'Erasing it',
        detail:
          'A deleted record is erased at once, and its photos after about three months. Deleting a family erases its records and photos at once.',
      },
      sources: 'Sources',
      font: {
        title: 'Typeface',
        detail:
          'M PLUS Rounded 1c, © The M+ FONTS Project Authors, under the SIL Open Font License 1.1.',
      },
    },
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    signOutMessage:
      'This phone’s copy and any drafts will be erased. Your saved records return when you sign in again.',
    signOutUnsent_one: '{{count}} change has not been sent. If you sign out now, it will be lost.',
    signOutUnsent_other:
      '{{count}} changes have not been sent. If you sign out now, they will be lost.',
  },
  errors: { messageNotSent: 'Your message could not be sent. Please try again in a moment.' },
};
