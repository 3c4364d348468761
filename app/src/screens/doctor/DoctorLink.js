import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardList, Row } from '../../components/index.js';
import { DOCTOR_LOOK } from '../../constants/health.js';

export const DoctorLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CardList>
      <Row
        {...DOCTOR_LOOK}
        title={t('doctor.title')}
        detail={t('doctor.summary')}
        onPress={() => navigation.navigate('Doctor')}
      />
    </CardList>
  );
};
