// The few pages that people without the app see. The address of each is a secret.
import { readFileSync } from 'node:fs';
import { Eta } from 'eta';
import { WORDS } from './words.js';

const eta = new Eta({ views: import.meta.dirname, cache: true });
const css = readFileSync(new URL('pages.css', import.meta.url), 'utf8');

// Every reply already says no-store and no-referrer.
const PRIVATE_HEADERS = {
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
  'Content-Security-Policy': [
    "default-src 'none'",
    "img-src 'self'",
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export function privatePage(_request, response, next) {
  response.set(PRIVATE_HEADERS);
  next();
}

/** `content` holds the page's `locale` and `title`, and whatever its template shows. */
export const sendPage = (response, template, content) =>
  response.send(eta.render(template, { ...content, css, words: WORDS[content.locale] }));

/** One page in both languages, so that it tells nothing of what the link once was. */
export const sendUnavailable = (response) =>
  sendPage(response.status(404), 'unavailable', {
    locale: 'en',
    title: WORDS.en.unavailable.title,
    languages: Object.entries(WORDS),
  });
