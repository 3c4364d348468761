export default {
  welcome: {
    tagline: 'Grow your child’s record together, day by day.',
    start: 'Get started',
    signIn: 'Sign in',
    signUp: 'Sign up',
    newAccount: 'Create your account',
    haveAccount: 'I already have an account',
    displayName: 'Your name',
    displayNameHint: 'Your family sees it beside what you record: Mum, Grandpa, Aya.',
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least {{min}} characters.',
    expired: 'Please sign in again. Anything not yet sent is safe, and will be sent when you do.',
    unreadable: 'Your records on this phone could not be opened. Nothing has been erased.',
  },
  errors: { wrongCredentials: 'The email or the password is not right.' },
  faults: { emailTaken: 'This address already has an account. Please sign in.' },
};
