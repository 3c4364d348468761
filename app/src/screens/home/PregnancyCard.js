import { daysBetween, pregnancyOn } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton, Card, Figure, FigureRow } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';

export const PregnancyCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dueDate } = useFamily().child;
  const today = useToday();
  const pregnancy = pregnancyOn(dueDate, today);
  const daysLeft = daysBetween(today, dueDate);
  const part = (unit, count) => ({ value: count, unit: t(`family.pregnancy.${unit}`) });

  return (
    <Card title={t('time.today')}>
      <FigureRow>
        {pregnancy && (
          <Figure
            testID="pregnancy-weeks"
            tone="rose"
            parts={[part('weekUnit', pregnancy.weeks), part('dayUnit', pregnancy.days)]}
            caption={t('family.pregnancy.soFar')}
          />
        )}
        {daysLeft > 0 && (
          <Figure
            tone="green"
            parts={[part('dayUnit', daysLeft)]}
            caption={t('family.pregnancy.toGo')}
          />
        )}
      </FigureRow>
      <AppButton
        kind="tinted"
        tone="rose"
        icon="baby-face-outline"
        title={t('family.birth.title')}
        onPress={() => navigation.navigate('Birth')}
      />
    </Card>
  );
};
