import { isTimerForgotten, needsWakeCheck } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Pill, Row } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { useNow } from '../../../hooks/useClock.js';
import { useMemberName } from '../../../hooks/useFamily.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useCareWords } from '../useCareWords.js';

/** One event on the timeline of `date`. */
export const CareEventRow = memo(function Event({ event, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useCareWords();
  const nameOf = useMemberName();
  const now = useNow();

  const isDoubtful = needsWakeCheck(event, now) || isTimerForgotten(event, now);

  return (
    <Row
      testID="care-event"
      {...CARE_LOOK[event.type]}
      title={words.headline(event)}
      detail={format.facts(words.times(event, date), nameOf(event.authorId))}
      aside={isDoubtful && <Pill tone="amber" text={t('care.check.short')} />}
      onPress={() => navigation.navigate('CareEditor', { id: event.id })}
    >
      {event.note && (
        <AppText variant="detail" numberOfLines={2}>
          {event.note}
        </AppText>
      )}
    </Row>
  );
});
