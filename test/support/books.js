import { randomUUID } from 'node:crypto';
import { plusDays } from '@hibinoki/domain';
import sharp from 'sharp';
import { writeEntry } from './people.js';
import { plainImage } from './pictures.js';

const SIDE = 1200;

export const sizedJpeg = (width, height) => plainImage('green', width, height).jpeg().toBuffer();

/** Writes an entry with one photo of this size, and gives the entry. */
export async function photoEntry({ owner, family, child }, [width, height], fields) {
  const photoKeys = [await owner.addPhoto(family, await sizedJpeg(width, height))];
  return writeEntry(owner, child, { photoKeys, ...fields });
}

/** Entries with a printable photo each, newest first. Each photo is a pixel wider than the last. */
export const printableEntries = (people, length = 16) =>
  Promise.all(
    Array.from({ length }, (_, at) =>
      photoEntry(people, [SIDE + at, SIDE], { date: plusDays('2025-06-10', -at) }),
    ),
  );

/** The body of `POST /orders`. */
export const bookOf = (entries) => ({
  id: randomUUID(),
  familyId: entries[0].familyId,
  photoKeys: entries.flatMap(({ photoKeys }) => photoKeys),
});

/** Which of `printableEntries` the partner finds on each page of one of its orders. */
export const printedPages = ({ pages }) =>
  Promise.all(
    pages.map(async (address) => {
      const bytes = await (await fetch(address)).arrayBuffer();
      return (await sharp(bytes).metadata()).width - SIDE;
    }),
  );
