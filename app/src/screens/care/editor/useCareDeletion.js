import { useCareActions } from '../../../hooks/useCareActions.js';
import { useDeletion } from '../../../hooks/useDeletion.js';

/** Like any record's deletion, except that a sleep first hands its stop to its duplicate. */
export function useCareDeletion(event) {
  const { remove } = useCareActions();
  const deletion = useDeletion('careEvent', event.id && event);
  return deletion && { ...deletion, remove: () => remove(event) };
}
