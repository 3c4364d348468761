import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from './useServices.js';

/** Asks before the screen closes with edits that are not saved. */
export function useLeaveGuard(hasUnsavedEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const agreed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      isDestructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}
