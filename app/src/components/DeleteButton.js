import { useTranslation } from 'react-i18next';
import { useAttempt } from '../hooks/useAttempt.js';
import { AppButton } from './AppButton.js';
import { RoundButton } from './RoundButton.js';

/** Asks `question`, runs `remove`, then calls `onDeleted`. Beside its record it `isIcon`. */
export const DeleteButton = ({ title, question, message, remove, onDeleted, isIcon }) => {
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

  const button = { icon: 'delete-outline', onPress: askAndRemove };
  if (isIcon) return <RoundButton kind="bare" tone="muted" label={title} {...button} />;
  return <AppButton kind="card" tone="red" title={title} {...button} />;
};
