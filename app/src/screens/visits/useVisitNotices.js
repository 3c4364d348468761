import { daysBetween, nextFollowUps, takesPrompts } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { VISIT_LOOK } from '../../constants/health.js';
import { useClinics } from '../../hooks/useClinics.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useVisits } from '../../hooks/useVisits.js';
import { CountdownPill } from '../health/CountdownPill.js';

/** For Home: the next day on which the child is due back at a clinic. */
export function useVisitNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { clinicOf } = useClinics();
  const visits = useVisits().data ?? [];
  if (!takesPrompts(useFamily().child)) return [];

  return nextFollowUps(visits, today).map(({ id, clinicId, followUpOn }) => ({
    key: id,
    ...VISIT_LOOK,
    title: t('visits.followUpOn', { date: format.dateSeenFrom(followUpOn, today) }),
    detail: clinicOf(clinicId)?.name,
    aside: <CountdownPill daysAway={daysBetween(today, followUpOn)} />,
    onPress: () => navigation.navigate('Visit', { id }),
  }));
}
