import { useNavigation } from '@react-navigation/native';
import { AppText, CardList, Row } from '../../components/index.js';
import { CLINIC_LOOK } from '../../constants/health.js';
import { useClinics } from '../../hooks/useClinics.js';

export const ClinicRow = ({ clinic: { id, name, hoursText } }) => {
  const navigation = useNavigation();
  return (
    <Row
      testID="clinic"
      {...CLINIC_LOOK}
      title={name}
      onPress={() => navigation.navigate('Clinic', { id })}
    >
      {hoursText && (
        <AppText variant="detail" tone="muted" numberOfLines={2}>
          {hoursText}
        </AppText>
      )}
    </Row>
  );
};

/** A card that opens the clinic which a record names, if it names one. */
export const ClinicLink = ({ id }) => {
  const clinic = useClinics().clinicOf(id);
  return (
    clinic && (
      <CardList>
        <ClinicRow clinic={clinic} />
      </CardList>
    )
  );
};
