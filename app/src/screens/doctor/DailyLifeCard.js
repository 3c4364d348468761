import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, CardList } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useColors } from '../../hooks/useColors.js';
import { useFormat } from '../../hooks/useFormat.js';
import { LifeHeadings, LifeRow } from './LifeRows.js';

/** Feeds, wet diapers and sleep: the last 24 hours beside the usual, then day by day. */
export const DailyLifeCard = ({ life: { lastDay, usual, days } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const backgroundColor = useColors().well;

  return (
    <CardList title={t('doctor.life')}>
      <LifeHeadings />
      <LifeRow isLeading testID="last-day" label={t('doctor.lastDay')} day={lastDay} />
      <LifeRow label={t('doctor.usual')} day={usual} style={{ backgroundColor }} />
      {[...days].reverse().map((day) => (
        <LifeRow
          key={day.date}
          testID="day"
          label={day.date === today ? t('doctor.todaySoFar') : format.date(day.date, 'feverDay')}
          day={day}
        />
      ))}
      <AppText variant="detail" tone="muted" style={styles.basis}>
        {t('doctor.usualBasis')}
      </AppText>
    </CardList>
  );
};

const styles = StyleSheet.create({ basis: { paddingVertical: SPACE.md } });
