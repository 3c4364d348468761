import { indexRecords } from '../input/index.js';

/** An entry is found by its own words and by those of its comments. */
export function indexDiary(entries, comments) {
  const textsOf = new Map(entries.map(({ id, text }) => [id, [text]]));
  for (const { entryId, text } of comments) textsOf.get(entryId)?.push(text);
  return indexRecords(entries, ({ id }) => textsOf.get(id));
}
