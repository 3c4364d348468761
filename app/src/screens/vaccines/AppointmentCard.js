import { clinicIdOf } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton, AppText, ButtonRow, Icon } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useClinics } from '../../hooks/useClinics.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useNextReminderOn } from '../../hooks/useReminders.js';
import { useDoseWarnings } from '../../hooks/useVaccinations.js';
import { CountdownPill } from '../health/CountdownPill.js';
import { DosesCard } from './DosesCard.js';
import { useVaccineWords } from './useVaccineWords.js';

export const AppointmentCard = ({ appointment }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useVaccineWords();
  const childId = useFamily().child.id;
  const { clinicOf } = useClinics();
  const { date, time, doses } = appointment;
  const warnings = useDoseWarnings(doses, date);
  const remindsOn = useNextReminderOn(
    ({ child, opens }) =>
      child.id === childId && opens.screen === 'Appointment' && opens.params.date === date,
  );

  return (
    <DosesCard
      testID="appointment"
      icon="calendar-check"
      title={words.when(appointment)}
      detail={clinicOf(clinicIdOf(doses))?.name}
      aside={<CountdownPill daysAway={appointment.daysAway} />}
      doses={doses}
      warnings={warnings}
    >
      {remindsOn && (
        <View style={styles.reminder}>
          <Icon name="bell-outline" tone="muted" size={18} />
          <AppText variant="detail" tone="muted" style={styles.words}>
            {t('vaccines.nextReminder', { date: words.day(remindsOn) })}
          </AppText>
        </View>
      )}
      <ButtonRow>
        <AppButton
          kind="tinted"
          title={t('vaccines.postpone')}
          onPress={() => navigation.navigate('AppointmentEditor', { date, time, doses })}
        />
        <AppButton
          title={t('vaccines.markDone')}
          onPress={() => navigation.navigate('MarkDone', { date, doses })}
        />
      </ButtonRow>
    </DosesCard>
  );
};

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
