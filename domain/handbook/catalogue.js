// docs/handbook-teeth-growth.md explains each field of the data file.
import data from '../data/handbook.json' with { type: 'json' };
import { MEASURES } from '../growth/measurementInput.js';

export const HANDBOOK_EDITION = data.edition;

const HEAD_MEASURED_TO_MONTHS = 24;

// Where each kind of item is listed, and what it takes besides a date and a note.
const KINDS = {
  birth: {
    section: 'events',
    countsAsDue: true,
    details: ['birthTime', 'gestationWeeks', 'gestationDays', 'place', ...MEASURES],
  },
  event: { section: 'events' },
  first: { section: 'milestones', countsAsDue: true },
  skill: { section: 'milestones', countsAsDue: true },
  checkup: { section: 'checks', countsAsDue: true, details: [...MEASURES, 'result'] },
  screening: { section: 'checks', details: ['result'] },
  stool: { section: 'checks', details: ['stoolColour'] },
  habit: { section: 'habits', details: ['answer'] },
  concern: { section: 'concerns', details: ['answer'] },
  text: { section: 'notes' },
};

export const SECTIONS = [...new Set(Object.values(KINDS).map(({ section }) => section))];

function described(item, { id: stage, dueMonths } = {}) {
  const { details = [], ...kind } = KINDS[item.kind];
  const asked = details.filter(
    (name) => !(name === 'headCm' && dueMonths > HEAD_MEASURED_TO_MONTHS),
  );
  return {
    ...item,
    ...kind,
    stage,
    dueMonths,
    details: asked,
    fields: ['achievedOn', ...asked, 'note'],
  };
}

export const PAGES = data.pages.map((page) => ({
  ...page,
  items: page.items.map((item) => described(item, page)),
}));

const items = new Map(PAGES.flatMap((page) => page.items).map((item) => [item.id, item]));

/** A relative's newer app may know items that this one does not. They read as plain notes. */
export const handbookItemOf = (id) =>
  items.get(id) ?? described({ id, kind: 'text', labelJa: 'その他', labelEn: 'Other' });

/** The 'label' or the 'hint' of a page or an item. */
export const handbookWords = (entry, part, language) =>
  entry[part + { ja: 'Ja', en: 'En' }[language]];

export const handbookLabels = (language) =>
  Object.fromEntries(
    [...PAGES, ...items.values()].map((one) => [one.id, handbookWords(one, 'label', language)]),
  );
