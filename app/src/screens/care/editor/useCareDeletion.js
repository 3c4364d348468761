import { useTranslation } from 'react-i18next';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { usePermission } from '../../../hooks/useWrites.js';

/** A DeleteButton's props, for someone who may delete this event. */
export function useCareDeletion(event) {
  const { t } = useTranslation();
  const { remove } = useCareActions();
  const may = usePermission('careEvent');
  if (!event.id || !may('delete', event)) return null;
  return {
    title: t('care.delete'),
    question: t('care.deleteQuestion'),
    remove: () => remove(event),
  };
}
