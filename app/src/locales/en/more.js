export default {
  more: {
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    signOutMessage: 'This phone’s copy will be erased. Your records return when you sign in again.',
    signOutUnsent_one: '{{count}} change has not been sent. If you sign out now, it will be lost.',
    signOutUnsent_other:
      '{{count}} changes have not been sent. If you sign out now, they will be lost.',
  },
};
