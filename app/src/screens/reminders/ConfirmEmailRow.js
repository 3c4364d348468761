import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';

export const ConfirmEmailRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="email-check-outline"
      title={t('reminders.confirm.title')}
      detail={t('reminders.confirm.why')}
      onPress={() => navigation.navigate('ConfirmEmail')}
    />
  );
};
