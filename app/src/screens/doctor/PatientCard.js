import { BLANK_HEALTH_NOTES } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, CardList, Row } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGrowthWords } from '../growth/index.js';
import { FactLine } from '../health/FactLine.js';

export const PatientCard = ({ child, profile, weighing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { figure } = useGrowthWords();
  const today = useToday();

  return (
    <CardList>
      <Row
        icon="baby-face-outline"
        tone="rose"
        title={
          <AppText variant="figure" maxFontSizeMultiplier={1.4}>
            {child.name}
          </AppText>
        }
      >
        <AppText>{format.age(child, today)}</AppText>
      </Row>
      <FactLine
        label={t('records.measurement.fields.weightKg')}
        value={weighing && figure('weightKg', weighing.weightKg)}
        detail={weighing && format.relativeDate(weighing.date, today)}
        onPress={() => navigation.navigate('MeasurementEditor')}
      />
      {Object.keys(BLANK_HEALTH_NOTES).map((name) => (
        <FactLine
          key={name}
          label={t(`records.healthProfile.fields.${name}`)}
          value={profile?.[name]?.trim()}
          onPress={() => navigation.navigate('HealthNotes')}
        />
      ))}
    </CardList>
  );
};
