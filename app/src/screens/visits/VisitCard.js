import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, PhotoMosaic, Row } from '../../components/index.js';
import { VISIT_LOOK } from '../../constants/health.js';
import { SPACE } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { Passage } from '../health/Passage.js';
import { useVisitWords } from './useVisitWords.js';

export const VisitCard = ({ visit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { when, name, age, symptoms } = useVisitWords(visit);
  const day = (date) => date && format.dateSeenFrom(date, today);

  const passages = {
    symptomCodes: [
      format.facts(...symptoms),
      visit.sinceOn && t('visits.since', { date: day(visit.sinceOn) }),
      visit.symptoms,
    ],
    diagnosis: [visit.diagnosis],
    prescription: [visit.prescription],
    note: [visit.note],
    followUpOn: [day(visit.followUpOn)],
  };

  return (
    <Card style={styles.card}>
      <View>
        <Row {...VISIT_LOOK} title={when} detail={format.facts(name, age)} />
        <Divider bold />
      </View>
      {Object.entries(passages).map(([field, texts]) => (
        <Passage key={field} tone="teal" title={t(`records.visit.fields.${field}`)} texts={texts} />
      ))}
      <PhotoMosaic keys={visit.photoKeys} purpose="health" />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingTop: SPACE.xs } });
