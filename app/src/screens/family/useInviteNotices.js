import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFamily } from '../../hooks/useFamily.js';

export function useInviteNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { family, isOwner } = useFamily();
  if (!isOwner || family.members.length > 1) return [];
  return [
    {
      key: 'invite',
      icon: 'account-plus',
      tone: 'green',
      title: t('family.invite'),
      detail: t('family.inviteHint'),
      onPress: () => navigation.navigate('Invite'),
    },
  ];
}
