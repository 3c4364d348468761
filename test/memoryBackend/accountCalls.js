import { randomUUID } from 'node:crypto';
import {
  emailTaken,
  parseInput,
  profileInput,
  roleIn,
  signInInput,
  signUpInput,
  signedOut,
  wrongCredentials,
} from '@hibinoki/domain';

export function userOf({ tokens }, { token }) {
  if (!tokens.has(token)) throw signedOut();
  return tokens.get(token);
}

export const familiesOf = ({ records }, user) =>
  records.having('member', 'userId', user.id).map(({ familyId }) => {
    const family = records.find('family', familyId).record;
    return {
      ...family,
      role: roleIn(family, user.id),
      members: records.having('member', 'familyId', familyId),
      children: records.having('child', 'familyId', familyId),
    };
  });

export function accountCalls(state) {
  const { accounts, tokens, now } = state;

  function signIn(user) {
    const token = randomUUID();
    tokens.set(token, user);
    return { token, user };
  }

  return {
    'POST /auth/signup'({ body }) {
      const { password, ...details } = parseInput(signUpInput, body);
      if (accounts.has(details.email)) throw emailTaken();
      const user = {
        id: randomUUID(),
        ...details,
        createdAt: now(),
        emailConfirmed: false,
        reminderMail: null,
      };
      accounts.set(user.email, { user, password });
      return signIn(user);
    },

    'POST /auth/login'({ body }) {
      const { email, password } = parseInput(signInInput, body);
      if (accounts.get(email)?.password !== password) throw wrongCredentials();
      return signIn(accounts.get(email).user);
    },

    'POST /auth/logout': (request) => ({
      ok: userOf(state, request) && tokens.delete(request.token),
    }),

    'GET /me'(request) {
      const user = userOf(state, request);
      return { user, families: familiesOf(state, user) };
    },

    'PATCH /me': (request) => ({
      user: Object.assign(userOf(state, request), parseInput(profileInput, request.body)),
    }),
  };
}
