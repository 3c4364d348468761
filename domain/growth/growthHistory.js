import { measuresIn } from './measurementInput.js';

/**
 * Every time that a child was measured, newest first. The figures of the birth and of check-ups
 * are stored only in their handbook records, which join the list here and keep their `itemId`.
 */
export function growthHistory(measurements, handbookRecords) {
  const fromHandbook = handbookRecords
    .filter((record) => measuresIn(record).length > 0)
    .map((record) => ({ ...record, date: record.achievedOn }));
  const orderOf = ({ date, createdAt }) => date + createdAt;
  return [...measurements, ...fromHandbook].sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));
}
