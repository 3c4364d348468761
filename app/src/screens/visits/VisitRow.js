import { useNavigation } from '@react-navigation/native';
import { AppText, Row } from '../../components/index.js';
import { VISIT_LOOK } from '../../constants/health.js';
import { useClinics } from '../../hooks/useClinics.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useVisitWords } from './useVisitWords.js';

const oneLine = (text) => text.trim().replace(/\s+/g, ' ');

/** A visit in a few lines, for a CardList on any screen. */
export const VisitRow = ({ visit }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { when, age, symptoms } = useVisitWords(visit);
  const clinic = useClinics().clinicOf(visit.clinicId);

  return (
    <Row
      testID="visit"
      {...VISIT_LOOK}
      title={when}
      onPress={() => navigation.navigate('Visit', { id: visit.id })}
    >
      <AppText numberOfLines={2}>{format.facts(...symptoms) || oneLine(visit.symptoms)}</AppText>
      {visit.diagnosis && (
        <AppText variant="detail" tone="teal" numberOfLines={2}>
          {oneLine(visit.diagnosis)}
        </AppText>
      )}
      <AppText variant="detail" tone="muted" numberOfLines={2}>
        {format.facts(age, clinic?.name)}
      </AppText>
    </Row>
  );
};
