import {
  accountDeletionInput,
  parseInput,
  profileInput,
  pushTokenInput,
  signInInput,
  signUpInput,
} from '@hibinoki/domain';
import { familiesOf, renameInFamilies } from '../families/families.js';
import { callerOf } from '../http/callerOf.js';
import { createGuessLimit } from '../throttle.js';
import { deleteAccount } from './deleteAccount.js';
import { passwordRoutes } from './passwordRoutes.js';
import { createPasswordCheck } from './passwords.js';
import { endSignIn, keepPushToken, requireSignIn, startSignIn, tokenHashOf } from './signIns.js';
import { checkCredentials, createUser, findUser, updateProfile } from './users.js';

export function accountRoutes(app, context) {
  const { db, now, photoFiles } = context;
  const signedIn = requireSignIn(context);
  const limitGuesses = createGuessLimit(db, 'sign-in');
  const checkPassword = createPasswordCheck(db);

  passwordRoutes(app, context);

  app.post('/auth/signup', async ({ body }, response) => {
    const user = await createUser(db, parseInput(signUpInput, body), now());
    response.json({ token: await startSignIn(db, user.id, now()), user });
  });

  app.post('/auth/login', async ({ body, ip }, response) => {
    const input = parseInput(signInInput, body);
    const signIn = () =>
      db.transaction(async (tx) => {
        const user = await checkCredentials(tx, input);
        return { token: await startSignIn(tx, user.id, now()), user };
      });
    response.json(await limitGuesses({ subject: input.email, ip }, signIn));
  });

  app.post('/auth/logout', signedIn, async (request, response) => {
    await endSignIn(db, tokenHashOf(request));
    response.json({ ok: true });
  });

  app.get('/me', signedIn, async ({ userId }, response) => {
    response.json({ user: await findUser(db, userId), families: await familiesOf(db, userId) });
  });

  app.patch('/me', signedIn, async ({ userId, body }, response) => {
    const input = parseInput(profileInput, body);
    const user = await db.transaction(async (tx) => {
      const updated = await updateProfile(tx, userId, input);
      if (input.displayName) await renameInFamilies(tx, updated, now());
      return updated;
    });
    response.json({ user });
  });

  app.post('/me/push-token', signedIn, async (request, response) => {
    const { pushToken } = parseInput(pushTokenInput, request.body);
    await keepPushToken(db, tokenHashOf(request), pushToken);
    response.json({ ok: true });
  });

  app.post('/me/deletion', signedIn, async (request, response) => {
    const { password, ...choices } = parseInput(accountDeletionInput, request.body);
    await checkPassword(request, password);
    await db.transaction((tx) => deleteAccount(tx, photoFiles, callerOf(request, now), choices));
    response.json({ ok: true });
  });
}
