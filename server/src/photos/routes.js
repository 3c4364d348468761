import { knownId, parseInput, uploadInput } from '@hibinoki/domain';
import { requireSignIn } from '../accounts/signIns.js';
import { callerOf } from '../http/callerOf.js';
import { createUploadReceiver } from './createUploadReceiver.js';
import { addPhoto, photoForMember, sendPhoto } from './photos.js';

// A key's bytes never change.
const KEEP_PRIVATELY = { 'Cache-Control': 'private, max-age=31536000, immutable' };

export function photoRoutes(app, context) {
  const { db, now, photoFiles } = context;
  const signedIn = requireSignIn(context);
  const receiveUpload = createUploadReceiver(photoFiles.incoming);

  app.post('/media', signedIn, async (request, response) => {
    const change = await receiveUpload(request, response, (path, fields) =>
      addPhoto(context, callerOf(request, now), parseInput(uploadInput, fields), path),
    );
    const { id, width, height } = change.record;
    response.json({ key: id, width, height, changes: [change] });
  });

  app.get('/media/:key', signedIn, async ({ userId, params }, response) => {
    const photo = await photoForMember(db, userId, knownId(params.key));
    await sendPhoto(response.vary('Authorization'), photoFiles, photo, KEEP_PRIVATELY);
  });
}
