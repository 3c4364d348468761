import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/index.js';

/** How far off an appointment is. */
export const CountdownPill = ({ daysAway }) => {
  const { t } = useTranslation();
  if (daysAway < 0) return <Pill tone="red" text={t('health.overdue')} />;
  const named = [t('time.today'), t('health.tomorrow')][daysAway];
  return <Pill tone="amber" text={named ?? t('health.inDays', { count: daysAway })} />;
};
