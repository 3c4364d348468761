import { knownId, parseInput, shareInput } from '@hibinoki/domain';
import { requireSignIn } from '../accounts/signIns.js';
import { callerOf } from '../http/callerOf.js';
import { privatePage, sendPage, sendUnavailable } from '../pages/pages.js';
import { sendPhoto } from '../photos/photos.js';
import { createSharer } from './createSharer.js';
import { readSharedEntry } from './readSharedEntry.js';
import { revokeShare } from './shares.js';
import { wordSharedEntry } from './wordSharedEntry.js';

export function shareRoutes(app, context) {
  const { db, now, photoFiles, settings } = context;
  const signedIn = requireSignIn(context);
  const share = createSharer(context);

  app.post('/entries/:id/share', signedIn, async (request, response) => {
    const asked = { entryId: knownId(request.params.id), ...parseInput(shareInput, request.body) };
    response.json(await share(callerOf(request, now), asked));
  });

  app.delete('/shares/:id', signedIn, async (request, response) => {
    const id = knownId(request.params.id);
    const change = await db.transaction((tx) => revokeShare(tx, callerOf(request, now), id));
    response.json({ share: null, changes: [change] });
  });

  app.get('/s/:token', privatePage, async ({ params }, response) => {
    const shared = await readSharedEntry(db, params.token, now());
    if (!shared) return sendUnavailable(response);
    sendPage(response, 'sharedEntry', wordSharedEntry(shared, settings.PUBLIC_URL));
  });

  app.get('/s/:token/media/:key', privatePage, async ({ params }, response) => {
    const shared = await readSharedEntry(db, params.token, now());
    const photo = shared?.photos.find(({ id }) => id === params.key);
    if (!photo) return sendUnavailable(response);
    await sendPhoto(response, photoFiles, photo);
  });
}
