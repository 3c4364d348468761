import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReminders } from '../../hooks/useReminders.js';

/** A row on Home and never a dialog, so that it cannot come between a thumb and the care bar. */
export function usePermissionNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useReminders().shouldAsk) return [];
  return [
    {
      key: 'permission',
      icon: 'bell-outline',
      tone: 'amber',
      title: t('reminders.offer'),
      detail: t('reminders.offerHint'),
      onPress: () => navigation.navigate('Reminders'),
    },
  ];
}
