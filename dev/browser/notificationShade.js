// The browser's picture of a notification shade. It sits outside the app, and takes taps only on
// a small tab in the margin above each screen's header.
import { FONT, PALETTES } from '@hibinoki/app/src/constants/theme.js';

const { card, ink, muted } = PALETTES.dark;

const STYLE = `
  #shade { position: fixed; inset: 0 0 auto; z-index: 1; max-width: 420px; margin: auto;
    display: grid; pointer-events: none; color: ${ink}; font: 13px/18px ${FONT.regular} }
  #shade summary { width: fit-content; margin: auto; padding: 0 10px; border-radius: 0 0 8px 8px;
    font-size: 10px; line-height: 14px; background: ${card}; cursor: pointer; pointer-events: auto }
  #shade section { max-height: 70vh; overflow: auto; pointer-events: auto }
  #shade section, #shade output { margin: 4px 8px; padding: 10px 14px; border-radius: 14px;
    background: ${card}; white-space: pre-line }
  #shade h2 { margin: 6px 0; font-size: 11px; color: ${muted} }
  #shade button, #shade p { all: unset; display: block; margin-bottom: 10px }
  #shade button { cursor: pointer; text-decoration: underline }
  #shade output:empty, #shade [open] + output { display: none }`;

const BANNER_MS = 5000;

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

const inWords = ({ title, body }) => `${title}\n${body}`;

/** Adds the shade to the page, and gives the function that draws a notification centre's state. */
export function addNotificationShade({ onTap }) {
  const list = element('details');
  const banner = element('output');
  const shade = element('aside', { id: 'shade', ariaLabel: 'Notification shade' }, list, banner);
  document.body.append(element('style', {}, STYLE), shade);
  let shownBefore = Infinity;
  let bannerTimer;

  const opening = (notice) => () => {
    list.open = false;
    banner.textContent = '';
    onTap(notice);
  };

  return ({ permission, shown, scheduled }) => {
    list.hidden = permission !== 'granted';
    list.replaceChildren(
      element('summary', {}, `Notifications: ${shown.length} shown, ${scheduled.length} scheduled`),
      element(
        'section',
        {},
        element('h2', {}, 'Shown'),
        ...shown.map((notice) => element('button', { onclick: opening(notice) }, inWords(notice))),
        element('h2', {}, 'Scheduled'),
        ...scheduled
          .toSorted((a, b) => a.at.localeCompare(b.at))
          .map((notice) =>
            element('p', {}, `${new Date(notice.at).toLocaleString()}\n${inWords(notice)}`),
          ),
      ),
    );

    if (shown.length > shownBefore) {
      banner.textContent = inWords(shown.at(-1));
      clearTimeout(bannerTimer);
      bannerTimer = setTimeout(() => (banner.textContent = ''), BANNER_MS);
    }
    shownBefore = shown.length;
  };
}
