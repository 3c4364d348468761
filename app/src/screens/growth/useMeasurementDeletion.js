import { useTranslation } from 'react-i18next';
import { usePermission, useWrites } from '../../hooks/useWrites.js';

/** A DeleteButton's props, for someone who may delete the measurement. */
export function useMeasurementDeletion(measurement) {
  const { t } = useTranslation();
  const { remove } = useWrites('measurement');
  const may = usePermission('measurement');
  if (!measurement || !may('delete', measurement)) return null;
  return {
    title: t('growth.delete'),
    question: t('growth.deleteQuestion'),
    remove: () => remove(measurement),
  };
}
