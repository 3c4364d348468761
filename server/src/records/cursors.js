// A cursor is a version and the era that gave it. After a restore the same versions are given out
// again for other changes, and the era is what tells them apart.
import { Refusal, invalid } from '@hibinoki/domain';

export function cursorAt(version, eras) {
  const [[era]] = Object.entries(eras)
    .filter(([, lastVersion]) => lastVersion >= version)
    .sort(([, a], [, b]) => a - b);
  return `${version}.${era}`;
}

export function versionAt(cursor = '', eras) {
  const parts = typeof cursor === 'string' && cursor.match(/^(\d{0,15})(?:\.([0-9a-f]{12}))?$/);
  if (!parts) throw invalid({ since: 'invalid' });
  const version = Number(parts[1]);
  if (version > (eras[parts[2]] ?? 0)) throw new Refusal(410, 'staleCursor');
  return version;
}
