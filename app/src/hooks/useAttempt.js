import { useTranslation } from 'react-i18next';
import { errorText } from '../utils/errorText.js';
import { usePrompts } from './useServices.js';

/**
 * `attempt(work, question?)` runs an action that has no form of its own, after asking `question`
 * if there is one. It shows any failure, and resolves to whether the work was done.
 */
export function useAttempt() {
  const { t } = useTranslation();
  const { confirm, notify } = usePrompts();
  return async (work, question) => {
    if (question && !(await confirm(question))) return false;
    try {
      await work();
      return true;
    } catch (error) {
      notify(errorText(t, error));
      return false;
    }
  };
}
