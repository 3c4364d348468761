import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { CARE_LOOK } from '../../constants/care.js';
import { useMemberName } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';

/** One event on the timeline of `date`. */
export const CareEventRow = ({ event, date }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useMemberName();
  const times = [event.startAt, event.endAt].filter(Boolean).map((at) => format.moment(at, date));

  return (
    <Row
      testID="care-event"
      {...CARE_LOOK[event.type]}
      title={format.facts(
        t(`records.careEvent.values.type.${event.type}`),
        event.amountMl !== null && t('care.ml', { value: event.amountMl }),
        event.diaperKind && t(`records.careEvent.values.diaperKind.${event.diaperKind}`),
        event.tempC && t('care.celsius', { value: event.tempC.toFixed(1) }),
      )}
      detail={format.facts(times.join(t('time.until')), nameOf(event.authorId), event.note)}
      onPress={() => navigation.navigate('CareEditor', { id: event.id })}
    />
  );
};
