import { useTranslation } from 'react-i18next';
import { useAttempt } from '../hooks/useAttempt.js';
import { AppButton } from './AppButton.js';

/** Asks `question`, runs `remove`, then calls `onDeleted`. */
export const DeleteButton = ({ title, question, message, remove, onDeleted }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();

  const askAndRemove = async () => {
    const isRemoved = await attempt(remove, {
      title: question,
      message: message ?? t('common.deleteMessage'),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (isRemoved) onDeleted?.();
  };

  return (
    <AppButton kind="card" tone="red" icon="delete-outline" title={title} onPress={askAndRemove} />
  );
};
