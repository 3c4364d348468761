import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from './useServices.js';

export function useDiscardQuestion() {
  const { t } = useTranslation();
  return {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    action: t('common.discard'),
    isDestructive: true,
  };
}

/** Asks before the screen closes with edits that are not saved. */
export function useLeaveGuard(hasUnsavedEdits) {
  const question = useDiscardQuestion();
  const navigation = useNavigation();
  const { confirm } = usePrompts();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
