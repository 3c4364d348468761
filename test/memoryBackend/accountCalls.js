import { randomUUID } from 'node:crypto';
import {
  emailTaken,
  parseInput,
  passwordChangeInput,
  pushTokenInput,
  roleOf,
  signInInput,
  signUpInput,
  signedOut,
  supportInput,
  wrongCredentials,
  wrongPassword,
} from '@hibinoki/domain';

export function userOf({ tokens }, { token }) {
  if (!tokens.has(token)) throw signedOut();
  return tokens.get(token);
}

export function checkPassword({ accounts }, user, password) {
  if (accounts.get(user.email).password !== password) throw wrongPassword();
}

export function signIn({ tokens }, user) {
  const token = randomUUID();
  tokens.set(token, user);
  return { token, user };
}

export function signOutEverywhere({ tokens }, user, keptToken) {
  for (const [token, holder] of tokens)
    if (holder === user && token !== keptToken) tokens.delete(token);
}

export const familiesOf = ({ records }, user) =>
  records.having('member', 'userId', user.id).map(({ familyId }) => {
    const family = records.find('family', familyId).record;
    return {
      ...family,
      role: roleOf({ family, userId: user.id }),
      members: records.having('member', 'familyId', familyId),
      children: records.having('child', 'familyId', familyId),
    };
  });

export function accountCalls(state) {
  const { accounts, tokens, now } = state;

  const accepting = (input) => (request) => {
    userOf(state, request);
    parseInput(input, request.body);
    return { ok: true };
  };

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
      return signIn(state, user);
    },

    'POST /auth/login'({ body }) {
      const { email, password } = parseInput(signInInput, body);
      if (accounts.get(email)?.password !== password) throw wrongCredentials();
      return signIn(state, accounts.get(email).user);
    },

    'POST /auth/logout': (request) => ({
      ok: userOf(state, request) && tokens.delete(request.token),
    }),

    'GET /me'(request) {
      const user = userOf(state, request);
      return { user, families: familiesOf(state, user) };
    },

    'POST /me/password'(request) {
      const user = userOf(state, request);
      const { password, newPassword } = parseInput(passwordChangeInput, request.body);
      checkPassword(state, user, password);
      accounts.set(user.email, { user, password: newPassword });
      signOutEverywhere(state, user, request.token);
      return { ok: true };
    },

    'POST /me/push-token': accepting(pushTokenInput),
    'POST /support': accepting(supportInput),
  };
}
