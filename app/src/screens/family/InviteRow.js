import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';

export const InviteRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="account-plus"
      tone="green"
      title={t('family.invite')}
      onPress={() => navigation.navigate('Invite')}
    />
  );
};
