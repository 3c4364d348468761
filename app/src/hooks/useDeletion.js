import { useTranslation } from 'react-i18next';
import { usePermission, useWrites } from './useWrites.js';

/** A DeleteButton's props in the words of `records.<type>.deletion`, if this person may. */
export function useDeletion(type, record) {
  const { t } = useTranslation();
  const writes = useWrites(type);
  const may = usePermission(type);
  if (!record || !may('delete', record)) return null;
  const words = t(`records.${type}.deletion`, { returnObjects: true });
  return { ...words, remove: () => writes.remove(record) };
}
