import { DAY_MS, isTimerForgotten, needsWakeCheck } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CARE_LOOK } from '../../constants/care.js';
import { useLatestCare } from '../../hooks/useCareEvents.js';
import { useNow, useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePermission } from '../../hooks/useWrites.js';

/** Asks about the latest sleep with a doubtful end, and a nursing timer that was left running. */
export function useCareNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const latest = useLatestCare();
  const may = usePermission('careEvent');
  const [now, today] = [useNow(), useToday()];

  const isRemembered = ({ endAt }) => !endAt || now - Date.parse(endAt) < DAY_MS;
  const doubtful = [
    latest?.sleep.find((sleep) => needsWakeCheck(sleep, now) && isRemembered(sleep)),
    latest?.feed.find((feed) => isTimerForgotten(feed, now) && may('update', feed)),
  ];
  return doubtful.filter(Boolean).map(({ id, type, startAt }) => ({
    key: id,
    ...CARE_LOOK[type],
    title: t(`care.check.${type}.title`),
    detail: t(`care.check.${type}.which`, { when: format.moment(startAt, today) }),
    onPress: () => navigation.navigate('CareEditor', { id }),
  }));
}
