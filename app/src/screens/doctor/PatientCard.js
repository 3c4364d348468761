import { BLANK_HEALTH_NOTES } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, CardList, Row } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { FactLine } from '../health/FactLine.js';

export const PatientCard = ({ child, profile, weighing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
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
        label={t('doctor.weight')}
        value={weighing && t('doctor.kg', { value: weighing.weightKg })}
        detail={weighing && format.relativeDate(weighing.date, today)}
        onPress={() => navigation.navigate('Weighing')}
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
