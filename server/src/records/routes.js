import { addressWrite, knownId, writeRoutes } from '@hibinoki/domain';
import { requireSignIn, tokenHashOf } from '../accounts/signIns.js';
import { callerOf } from '../http/callerOf.js';
import { listChanges } from './changesList.js';
import { commitWrite } from './commitWrite.js';

export function recordRoutes(app, context) {
  const { db, now } = context;
  const signedIn = requireSignIn(context);

  app.get('/children/:id/changes', async (request, response) => {
    const caller = { tokenHash: tokenHashOf(request), now: now() };
    const asked = { childId: knownId(request.params.id), since: request.query.since };
    response.json(await listChanges(db, caller, asked));
  });

  for (const { type, op, method, path } of writeRoutes) {
    app[method](path, signedIn, async (request, response) => {
      const { params, body } = request;
      const caller = callerOf(request, now);
      const write = addressWrite({ type, op, id: params.id ?? body?.id, fields: body });
      response.json(await db.transaction((tx) => commitWrite(tx, caller, write)));
    });
  }
}
