import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { VISIT_LOOK } from '../../constants/health.js';
import { useClinics } from '../../hooks/useClinics.js';

export const FollowUpRow = ({ visit: { id, clinicId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      {...VISIT_LOOK}
      title={t('calendar.followUp')}
      detail={useClinics().clinicOf(clinicId)?.name}
      onPress={() => navigation.navigate('Visit', { id })}
    />
  );
};
