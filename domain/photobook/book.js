import { field } from '../input/index.js';
import { isPhotoFor } from '../photos/media.js';

export const BOOK = { pages: 16, shortSide: 1200 };

const fillsEveryPage = (keys) => new Set(keys).size === BOOK.pages;

export const orderInput = field.object({
  id: field.id,
  familyId: field.id,
  photoKeys: field.listOf(field.id, BOOK.pages).refine(fillsEveryPage, 'tooFew'),
});

/** Why a `media` record cannot be a page of this family's book, or false. */
export function pageFault(photo, familyId) {
  if (!isPhotoFor(photo, { familyId, purpose: 'diary' })) return 'wrongPhoto';
  return Math.min(photo.width, photo.height) < BOOK.shortSide && 'tooSmall';
}

/** Takes a page, `{ key }`, out of a book, or else adds it at the end if there is room. */
export function withPageToggled(pages, page) {
  const others = pages.filter(({ key }) => key !== page.key);
  return others.length < pages.length ? others : [...pages, page].slice(0, BOOK.pages);
}

export function withPagesSwapped(pages, one, other) {
  const replacements = { [one.key]: other, [other.key]: one };
  return pages.map((page) => replacements[page.key] ?? page);
}
