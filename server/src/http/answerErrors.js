import { Refusal } from '@hibinoki/domain';
import { withoutContent } from '../withoutContent.js';

// Express and its body parser mark a request that they cannot read with one of these.
const UNREADABLE = { 400: 'invalid', 412: 'invalid', 413: 'tooLarge', 415: 'unsupportedType' };

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  const code = UNREADABLE[error.status];
  return code ? new Refusal(error.status, code) : new Refusal(500, 'serverFault');
}

export const answerErrors = (log) => (error, _request, response, _next) => {
  const { status, code, fields, retryAfterSeconds } = asRefusal(error);
  if (status >= 500) log.error({ fault: withoutContent(error.cause ?? error) }, code);
  if (response.headersSent) return response.destroy();
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ error: { code, fields } });
};
