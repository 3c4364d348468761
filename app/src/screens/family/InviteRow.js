import { groupInviteCode } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useInvite } from '../../hooks/useInvite.js';

export const InviteRow = ({ detail }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="account-plus"
      tone="green"
      title={t('family.invite')}
      detail={detail}
      onPress={() => navigation.navigate('Invite')}
    />
  );
};

/** With the code and its expiry, when the server has given one that still works. */
export const InviteRowWithCode = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { query, isExpired } = useInvite();
  if (!query.data || isExpired) return <InviteRow />;

  const { code, expiresAt } = query.data;
  const validity = t('family.validUntil', { when: format.moment(expiresAt, today) });
  return <InviteRow detail={`${groupInviteCode(code)}\n${validity}`} />;
};
