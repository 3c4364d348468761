import { z } from 'zod';
import { StartFailure } from './StartFailure.js';

const address = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });
const count = (max) => {
  const error = `must be a whole number up to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
};

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must look like postgres://host/database'),
  PORT: count(65535),
  PUBLIC_URL: address(/^https?$/, 'https://example.com').transform((url) => url.replace(/\/$/, '')),
  MEDIA_DIR: z.string(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an email address'),
  SUPPORT_EMAIL: z.string().regex(z.regexes.html5Email, 'must be an email address'),
  HOST: z.string().optional(),
  TRUST_PROXY: count(10).default(0),
});

export function readSettings(environment) {
  const given = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.map(
    ({ path: [name], message }) => `${name} ${given[name] ? message : 'is not set'}.`,
  );
  throw new StartFailure(faults.join('\n'));
}
