import { plusDays, plusMonths } from '../time/index.js';
import { PAGES, SECTIONS } from './catalogue.js';

/** The day on which a child reaches a stage. Null for the pages that have no age. */
const dueOn = ({ dueMonths, dueDays = 0 }, { birthDate }) =>
  dueMonths === undefined ? null : plusDays(plusMonths(birthDate, dueMonths), dueDays);

const firstPageOf = (wanted) => PAGES.find(({ part }) => part === wanted);

export function currentPageOf(child, today) {
  if (!child.birthDate) return firstPageOf('pregnancy');
  const isReached = (page) => page.part === 'stages' && dueOn(page, child) <= today;
  return PAGES.findLast(isReached) ?? firstPageOf('birth');
}

/** A milestone needs its date and a question its answer: a note alone may say "not yet". */
function isRecorded({ countsAsDue, fields }, record) {
  if (!record) return false;
  if (countsAsDue) return record.achievedOn !== null;
  if (fields.includes('answer')) return record.answer !== null;
  return fields.some((name) => record[name] !== null);
}

/**
 * The pages of a child's handbook: before the birth, only those of the pregnancy. Each item has
 * its `record`, if any, and each page counts what is `recorded` and what is still `toRecord`.
 */
export function handbookOf(child, records, today) {
  const byItem = new Map(records.map((record) => [record.itemId, record]));
  const current = currentPageOf(child, today);

  return PAGES.filter(({ part }) => child.birthDate || part === 'pregnancy').map((page) => {
    const items = page.items.map((item) => {
      const record = byItem.get(item.id);
      return { ...item, record, isRecorded: isRecorded(item, record) };
    });
    return {
      ...page,
      items,
      dueOn: dueOn(page, child),
      isCurrent: page === current,
      recorded: items.filter((item) => item.isRecorded).length,
      toRecord: items.filter((item) => item.countsAsDue && !item.isRecorded).length,
      notifiedAt: byItem.get(page.id)?.notifiedAt,
    };
  });
}

/** A page's items as `[{ name, items }]`, in the order that they are shown. */
export const sectionsOf = (page) =>
  SECTIONS.map((name) => ({
    name,
    items: page.items.filter(({ section }) => section === name),
  })).filter(({ items }) => items.length > 0);
