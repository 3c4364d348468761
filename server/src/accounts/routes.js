import { parseInput, profileInput, signInInput, signUpInput } from '@hibinoki/domain';
import { familiesOf } from '../families/families.js';
import { createGuessLimit } from '../throttle.js';
import { endSignIn, requireSignIn, startSignIn, tokenHashOf } from './signIns.js';
import { checkCredentials, createUser, findUser, updateProfile } from './users.js';

export function accountRoutes(app, context) {
  const { db, now } = context;
  const signedIn = requireSignIn(context);
  const limitGuesses = createGuessLimit(db, 'sign-in');

  app.post('/auth/signup', async ({ body }, response) => {
    const user = await createUser(db, parseInput(signUpInput, body), now());
    response.json({ token: await startSignIn(db, user.id, now()), user });
  });

  app.post('/auth/login', async ({ body, ip }, response) => {
    const input = parseInput(signInInput, body);
    const user = await limitGuesses({ subject: input.email, ip }, () =>
      checkCredentials(db, input),
    );
    response.json({ token: await startSignIn(db, user.id, now()), user });
  });

  app.post('/auth/logout', signedIn, async (request, response) => {
    await endSignIn(db, tokenHashOf(request));
    response.json({ ok: true });
  });

  app.get('/me', signedIn, async ({ userId }, response) => {
    response.json({ user: await findUser(db, userId), families: await familiesOf(db, userId) });
  });

  app.patch('/me', signedIn, async ({ userId, body }, response) => {
    response.json({ user: await updateProfile(db, userId, parseInput(profileInput, body)) });
  });
}
