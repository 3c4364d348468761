import { z } from 'zod';
import { StartFailure } from './StartFailure.js';

const address = (protocol, example) => z.url({ protocol, error: `must look like ${example}` });
const baseUrl = address(/^https?$/, 'https://example.com').transform((url) =>
  url.replace(/\/$/, ''),
);
const count = (max) => {
  const error = `must be a whole number up to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
};

const SERVER = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must look like postgres://host/database'),
  PORT: count(65535),
  PUBLIC_URL: baseUrl,
  MEDIA_DIR: z.string(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an email address'),
  SUPPORT_EMAIL: z.string().regex(z.regexes.html5Email, 'must be an email address'),
  HOST: z.string().optional(),
  TRUST_PROXY: count(10).default(0),
};

// Optional, but either one calls for the other.
const PRINT_PARTNER = {
  PRINT_PARTNER_URL: baseUrl,
  PRINT_PARTNER_SECRET: z
    .string()
    .regex(/^[!-~]{32,}$/, 'must be 32 or more ASCII characters, with no spaces'),
};

export function readSettings(environment) {
  const valueOf = (name) => environment[name]?.trim() || undefined;
  const shape = { ...SERVER, ...(Object.keys(PRINT_PARTNER).some(valueOf) && PRINT_PARTNER) };
  const given = Object.fromEntries(Object.keys(shape).map((name) => [name, valueOf(name)]));
  const { data, error } = z.object(shape).safeParse(given);
  if (!error) return data;
  const faults = error.issues.map(
    ({ path: [name], message }) => `${name} ${given[name] ? message : 'is not set'}.`,
  );
  throw new StartFailure(faults.join('\n'));
}
