import { notFound } from '@hibinoki/domain';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { accountRoutes } from './accounts/routes.js';
import { familyRoutes } from './families/routes.js';
import { answerErrors } from './http/answerErrors.js';
import { logRequests } from './http/logRequests.js';
import { orderRoutes } from './orders/routes.js';
import { photoRoutes } from './photos/routes.js';
import { recordRoutes } from './records/routes.js';
import { reminderRoutes } from './reminders/index.js';
import { shareRoutes } from './shares/routes.js';
import { supportRoutes } from './support/routes.js';

const FEATURES = [
  recordRoutes,
  accountRoutes,
  familyRoutes,
  photoRoutes,
  shareRoutes,
  orderRoutes,
  reminderRoutes,
  supportRoutes,
];

// A callback's signature covers the bytes that were sent, which parsing would lose.
const keepRawBody = (request, _response, bytes) => (request.rawBody = bytes);

export function createApp(context) {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);

  app.use(logRequests(context.log));
  app.use(helmet());
  // Any origin may call: access comes from a bearer token, never from a cookie.
  app.use(cors({ maxAge: 7200, exposedHeaders: ['Retry-After'] }));
  app.use(compression());
  app.use(express.json({ limit: '256kb', verify: keepRawBody }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const addRoutes of FEATURES) addRoutes(app, context);
  app.get('/health', async (_request, response) => {
    await context.db.one('SELECT 1');
    response.json({ ok: true });
  });

  app.use((_request, _response, next) => next(notFound()));
  app.use(answerErrors(context.log));
  return app;
}
