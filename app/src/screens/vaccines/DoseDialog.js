import { UNPLANNED, dosePosts, dosesSkippedWith } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppDialog, AppText, HistoryLine, Row } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useSaveDoses, useVaccinations } from '../../hooks/useVaccinations.js';
import { useVaccineWords } from './useVaccineWords.js';

/** What can be done with one dose that has not been given. */
export const DoseDialog = ({ dose, onDismiss }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const words = useVaccineWords();
  const save = useSaveDoses();
  const together = dosesSkippedWith(dose, useVaccinations().vaccinations);
  const { plannedOn, suggestedOn, standardFrom, standardTo, lastOn, isSkipped, record } = dose;
  const facts = [
    standardFrom <= standardTo &&
      t('vaccines.usually', { from: words.day(standardFrom), to: words.day(standardTo) }),
    lastOn && t('vaccines.lastFreeDay', { date: words.day(lastOn) }),
  ].filter(Boolean);

  const open = (screen, params) => () => {
    onDismiss();
    navigation.navigate(screen, { doses: [dose], ...params });
  };
  const toggleSkipped = () => {
    onDismiss();
    const wanted = { ...UNPLANNED, skipped: !isSkipped };
    attempt(() => save(together.flatMap((one) => dosePosts(one, wanted))));
  };

  return (
    <AppDialog title={words.dose(dose)} onDismiss={onDismiss}>
      {facts.length > 0 && (
        <AppText variant="detail" tone="muted">
          {facts.join('\n')}
        </AppText>
      )}
      <View>
        <Row
          icon="calendar-clock"
          tone="amber"
          title={plannedOn ? t('vaccines.changePlan') : t('vaccines.planOne')}
          onPress={open('AppointmentEditor', {
            date: plannedOn ?? suggestedOn,
            time: record?.plannedTime,
          })}
        />
        <Row
          icon="check"
          tone="green"
          title={t('vaccines.markDone')}
          onPress={open('MarkDone', { date: plannedOn })}
        />
        {together.length > 0 && (
          <Row
            icon={isSkipped ? 'undo' : 'minus-circle-outline'}
            tone="muted"
            title={isSkipped ? t('vaccines.unskip') : t('vaccines.skip')}
            detail={words.doses(together)}
            end={null}
            onPress={toggleSkipped}
          />
        )}
      </View>
      {record && <HistoryLine type="dose" record={record} />}
    </AppDialog>
  );
};
