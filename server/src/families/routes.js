import {
  LOCALES,
  appLinkFor,
  forbidden,
  groupInviteCode,
  inviteCodeIn,
  joinInput,
  knownId,
  newFamilyInput,
  parseInput,
  withInviteLink,
} from '@hibinoki/domain';
import { requireSignIn } from '../accounts/signIns.js';
import { callerOf } from '../http/callerOf.js';
import { privatePage, sendPage, sendUnavailable } from '../pages/pages.js';
import { WORDS } from '../pages/words.js';
import { enterFamily } from '../records/ledger.js';
import { createGuessLimit } from '../throttle.js';
import { createFamily, joinFamily } from './families.js';
import { currentInvite, replaceInvite } from './invites.js';

export function familyRoutes(app, context) {
  const { db, now, settings } = context;
  const signedIn = requireSignIn(context);
  const limitGuesses = createGuessLimit(db, 'join');

  const asOwner = (request, work) =>
    db.transaction(async (tx) => {
      const caller = callerOf(request, now);
      const anchor = { type: 'family', id: knownId(request.params.id) };
      const { family } = await enterFamily(tx, caller, anchor);
      if (family.ownerId !== caller.userId) throw forbidden();
      return work(tx, family.id, caller.now);
    });

  app.post('/families', signedIn, async (request, response) => {
    const input = parseInput(newFamilyInput, request.body);
    response.json(await db.transaction((tx) => createFamily(tx, callerOf(request, now), input)));
  });

  app.post('/families/join', signedIn, async (request, response) => {
    const input = parseInput(joinInput, request.body);
    const join = () => db.transaction((tx) => joinFamily(tx, callerOf(request, now), input));
    response.json(await limitGuesses({ subject: request.userId, ip: request.ip }, join));
  });

  app.get('/families/:id/invite', signedIn, async (request, response) => {
    response.json(withInviteLink(await asOwner(request, currentInvite), settings.PUBLIC_URL));
  });

  app.post('/families/:id/invite', signedIn, async (request, response) => {
    response.json(withInviteLink(await asOwner(request, replaceInvite), settings.PUBLIC_URL));
  });

  // The code is never looked up, so the page tells nothing of a family and cannot test a guess.
  app.get('/join/:code', privatePage, (request, response) => {
    const code = inviteCodeIn(request.path);
    if (!code) return sendUnavailable(response);
    const locale = request.acceptsLanguages(LOCALES) || 'en';
    const { title } = WORDS[locale].join;
    sendPage(response, 'join', {
      locale,
      title,
      code: groupInviteCode(code),
      appLink: appLinkFor(code),
    });
  });
}
