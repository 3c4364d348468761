import {
  LOCALES,
  appLinkFor,
  familyInput,
  groupInviteCode,
  inviteCodeIn,
  joinInput,
  knownId,
  newFamilyInput,
  newOwnerInput,
  parseInput,
  passwordInput,
  removeMember,
  requireOwner,
  transferOwnership,
  withInviteLink,
} from '@hibinoki/domain';
import { createPasswordCheck } from '../accounts/passwords.js';
import { requireSignIn } from '../accounts/signIns.js';
import { callerOf } from '../http/callerOf.js';
import { privatePage, sendPage, sendUnavailable } from '../pages/pages.js';
import { WORDS } from '../pages/words.js';
import { enterFamily } from '../records/ledger.js';
import { createGuessLimit } from '../throttle.js';
import { createFamily, deleteFamilyRows, joinFamily } from './families.js';
import { currentInvite, replaceInvite, withInvite } from './invites.js';

export function familyRoutes(app, context) {
  const { db, now, settings, photoFiles } = context;
  const signedIn = requireSignIn(context);
  const limitGuesses = createGuessLimit(db, 'join');
  const checkPassword = createPasswordCheck(db);

  const asMember = (request, work) =>
    db.transaction(async (tx) => {
      const anchor = { type: 'family', id: knownId(request.params.id) };
      const ledger = await enterFamily(tx, callerOf(request, now), anchor);
      return work(withInvite(tx, ledger, now()), tx);
    });

  const asOwner = (request, work) =>
    asMember(request, (ledger, tx) => {
      requireOwner(ledger.family, request.userId);
      return work(ledger, tx);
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

  app.patch('/families/:id', signedIn, async (request, response) => {
    const input = parseInput(familyInput, request.body);
    const edit = ({ family, save }) => save('family', { ...family, ...input });
    response.json({ changes: [await asOwner(request, edit)] });
  });

  app.post('/families/:id/owner', signedIn, async (request, response) => {
    const { userId } = parseInput(newOwnerInput, request.body);
    const transfer = (ledger) => transferOwnership(ledger, userId);
    response.json({ changes: await asOwner(request, transfer) });
  });

  app.delete('/families/:id/members/:userId', signedIn, async (request, response) => {
    const removal = { userId: knownId(request.params.userId), by: request.userId };
    response.json({ changes: await asMember(request, (ledger) => removeMember(ledger, removal)) });
  });

  app.post('/families/:id/deletion', signedIn, async (request, response) => {
    await checkPassword(request, parseInput(passwordInput, request.body).password);
    await asOwner(request, async ({ family }, tx) => {
      await deleteFamilyRows(tx, family.id);
      // Before the commit, so that a failure leaves a family to delete again, and no stray photos.
      await photoFiles.remove(family.id);
    });
    response.json({ ok: true });
  });

  app.get('/families/:id/invite', signedIn, async (request, response) => {
    const invite = await asOwner(request, ({ family }, tx) => currentInvite(tx, family.id));
    response.json(withInviteLink(invite, settings.PUBLIC_URL));
  });

  app.post('/families/:id/invite', signedIn, async (request, response) => {
    const invite = await asOwner(request, ({ family }, tx) => replaceInvite(tx, family.id, now()));
    response.json(withInviteLink(invite, settings.PUBLIC_URL));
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
