import { useNavigation } from '@react-navigation/native';
import { AppText, Row } from '../../components/index.js';
import { VISIT_LOOK } from '../../constants/health.js';
import { useClinics } from '../../hooks/useClinics.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useVisitWords } from './useVisitWords.js';

const oneLine = (text) => text?.trim().replace(/\s+/g, ' ');

/** A visit in a few lines, for a CardList on any screen. */
export const VisitRow = ({ visit }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { when, age, symptoms } = useVisitWords(visit);
  const outcome = format.facts(
    oneLine(visit.diagnosis),
    useClinics().clinicOf(visit.clinicId)?.name,
  );

  return (
    <Row
      testID="visit"
      {...VISIT_LOOK}
      title={when}
      detail={age}
      onPress={() => navigation.navigate('Visit', { id: visit.id })}
    >
      <AppText numberOfLines={2}>{format.facts(...symptoms) || oneLine(visit.symptoms)}</AppText>
      {outcome !== '' && (
        <AppText variant="detail" tone="teal" numberOfLines={2}>
          {outcome}
        </AppText>
      )}
    </Row>
  );
};
